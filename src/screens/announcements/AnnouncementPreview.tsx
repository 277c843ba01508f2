import { useTranslation } from 'react-i18next';
import { Card } from '../../components/layout/Card';
import { AppText } from '../../components/text/AppText';
import { Caption } from '../../components/text/Caption';
import { useMembership } from '../../hooks/useMembership';
import type { AnnouncementBody } from '../../redux/api/generated-api';
import { useTheme } from '../../themes/ThemeProvider';

export function AnnouncementPreview({ title, body }: AnnouncementBody) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { center } = useMembership();
  return (
    <Card style={tw`gap-1`}>
      <Caption>{center.name}</Caption>
      <AppText variant="heading">
        {title.trim() || t('announcements.composer.previewTitle')}
      </AppText>
      <AppText color="textSecondary">
        {body.trim() || t('announcements.composer.previewBody')}
      </AppText>
    </Card>
  );
}
