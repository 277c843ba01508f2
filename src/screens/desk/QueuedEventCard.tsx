import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { Badge } from '../../components/feedback/Badge';
import { Avatar } from '../../components/images/Avatar';
import { Card } from '../../components/layout/Card';
import { ListRow } from '../../components/lists/ListRow';
import { AppText } from '../../components/text/AppText';
import { Caption } from '../../components/text/Caption';
import { useFormats } from '../../hooks/useFormats';
import { useToday } from '../../hooks/useToday';
import { dismissRejectedEvent } from '../../redux/desk/event-queue';
import { useAppDispatch } from '../../redux/hooks';
import type {
  QueuedEvent,
  RejectedEvent,
} from '../../services/sync/event-queue-storage';
import { useTheme } from '../../themes/ThemeProvider';
import { joinDetails } from '../../utils/details';

const REJECTION_CODES = [
  'unknown_student',
  'subscription_required',
  'event_too_old',
] as const;

function getReasonKey(rejectionCode: string) {
  return REJECTION_CODES.find(code => code === rejectionCode) ?? 'other';
}

export function QueuedEventCard({
  event,
}: {
  event: QueuedEvent | RejectedEvent;
}) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const dispatch = useAppDispatch();
  const today = useToday();
  const { formatTime, formatDateFrom, getLocalDate } = useFormats();
  const { clientEventId, type, at, note, collector } = event.body;
  const isRejected = 'code' in event;
  const date = getLocalDate(at);

  return (
    <Card style={tw`gap-1 pt-1.5`}>
      <ListRow
        title={event.studentName}
        subtitle={joinDetails(
          t(`desk.queue.types.${type}`),
          date !== today && formatDateFrom(date, today, 'short'),
          formatTime(at),
        )}
        leading={<Avatar name={event.studentName} />}
        badge={
          isRejected ? (
            <Badge
              tone="danger"
              icon={CircleAlert}
              label={t('desk.queue.notSaved')}
            />
          ) : (
            <Badge
              tone="warning"
              icon={CloudUpload}
              label={t('desk.queue.pending')}
            />
          )
        }
      />
      {note ? <AppText selectable>{note}</AppText> : null}
      <Caption>
        {joinDetails(
          collector?.name &&
            t('desk.queue.collectedBy', { name: collector.name }),
          t('desk.queue.recordedBy', { name: event.recordedByName }),
          !isRejected &&
            event.tries > 0 &&
            t('desk.queue.tries', { count: event.tries }),
        )}
      </Caption>
      {isRejected && (
        <>
          <Caption weight="semibold" color="dangerText">
            {t(`desk.queue.reasons.${getReasonKey(event.code)}`)}
          </Caption>
          <Button
            isCompact
            variant="secondary"
            label={t('desk.queue.dismiss')}
            onPress={() => dispatch(dismissRejectedEvent(clientEventId))}
            style={tw`mt-2`}
          />
        </>
      )}
    </Card>
  );
}
