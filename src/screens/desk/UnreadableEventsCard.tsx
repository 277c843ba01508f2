import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { Card } from '../../components/layout/Card';
import { AppText } from '../../components/text/AppText';
import { Caption } from '../../components/text/Caption';
import { updateEventQueue } from '../../redux/desk/event-queue';
import { useAppDispatch } from '../../redux/hooks';
import { useTheme } from '../../themes/ThemeProvider';

export function UnreadableEventsCard() {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const dispatch = useAppDispatch();
  return (
    <Card style={tw`mb-3`}>
      <AppText weight="semibold" color="dangerText">
        {t('desk.sync.unreadable')}
      </AppText>
      <Caption>{t('desk.queue.unreadableHint')}</Caption>
      <Button
        isCompact
        variant="secondary"
        label={t('desk.queue.dismiss')}
        onPress={() =>
          dispatch(updateEventQueue({ hasUnreadableEvents: false }))
        }
      />
    </Card>
  );
}
