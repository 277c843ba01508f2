import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { UnreadDot } from '../../components/feedback/UnreadDot';
import { Card } from '../../components/layout/Card';
import { AppText } from '../../components/text/AppText';
import { Caption } from '../../components/text/Caption';
import { useFormats } from '../../hooks/useFormats';
import type { AnnouncementSchema } from '../../redux/api/generated-api';
import { useTheme } from '../../themes/ThemeProvider';
import { Readership } from './Readership';

interface AnnouncementCardProps {
  announcement: AnnouncementSchema;
  today: string;
}

export function AnnouncementCard({
  announcement,
  today,
}: AnnouncementCardProps) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const navigation = useNavigation();
  const { getLocalDate, formatDateFrom, formatTime } = useFormats();
  const { id, title, body, createdAt, isUnread, readership } = announcement;
  const date = getLocalDate(createdAt);
  const dateLabel = formatDateFrom(date, today);

  return (
    <Card
      variant={isUnread || readership ? 'outlined' : 'filled'}
      onPress={() =>
        navigation.navigate('AnnouncementDetail', { announcementId: id })
      }
    >
      <View style={tw`gap-1`}>
        <View style={tw`flex-row items-center justify-between gap-2`}>
          <Caption>
            {date === today
              ? `${dateLabel}, ${formatTime(createdAt)}`
              : dateLabel}
          </Caption>
          {isUnread && <UnreadDot label={t('announcements.unread')} />}
        </View>
        <AppText variant="heading">{title}</AppText>
        <AppText color="textSecondary" numberOfLines={3}>
          {body}
        </AppText>
      </View>
      {readership && <Readership {...readership} />}
    </Card>
  );
}
