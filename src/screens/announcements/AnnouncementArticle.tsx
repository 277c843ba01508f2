import Megaphone from 'lucide-react-native/icons/megaphone';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconCircle } from '../../components/images/IconCircle';
import { Card } from '../../components/layout/Card';
import { Divider } from '../../components/lists/Divider';
import { ListRow } from '../../components/lists/ListRow';
import { AppText } from '../../components/text/AppText';
import { useFormats } from '../../hooks/useFormats';
import { useMembership } from '../../hooks/useMembership';
import { useToday } from '../../hooks/useToday';
import type { AnnouncementSchema } from '../../redux/api/generated-api';
import { useTheme } from '../../themes/ThemeProvider';
import { joinDetails } from '../../utils/details';
import { getFirstName } from '../../utils/names';
import { Readership } from './Readership';

export function AnnouncementArticle({
  announcement,
}: {
  announcement: AnnouncementSchema;
}) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { center } = useMembership();
  const today = useToday();
  const { getLocalDate, formatDateFrom, formatTime } = useFormats();
  const { title, body, authorName, createdAt, editedAt, readership } =
    announcement;
  const details = [
    authorName && getFirstName(authorName),
    `${formatDateFrom(getLocalDate(createdAt), today)}, ${formatTime(createdAt)}`,
    editedAt && t('announcements.edited'),
  ];

  return (
    <>
      <View style={tw`gap-1`}>
        <AppText selectable role="heading" variant="title">
          {title}
        </AppText>
        <ListRow
          title={center.name}
          subtitle={joinDetails(...details)}
          leading={<IconCircle icon={Megaphone} tone="accent" size={44} />}
        />
        <Divider />
      </View>
      <AppText selectable style={tw`py-1 leading-6`}>
        {body}
      </AppText>
      {readership && (
        <Card variant="filled">
          <Readership {...readership} />
        </Card>
      )}
    </>
  );
}
