import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '../../components/images/Avatar';
import { Icon } from '../../components/images/Icon';
import { ListRow } from '../../components/lists/ListRow';
import { AppText } from '../../components/text/AppText';
import { Caption } from '../../components/text/Caption';
import { useFormats } from '../../hooks/useFormats';
import type {
  ScheduleRequestSchema,
  SlotSchema,
} from '../../redux/api/generated-api';
import { useTheme } from '../../themes/ThemeProvider';
import { getFirstOccurrence } from '../../utils/dates';
import { useSlotFormats } from '../slots/useSlotFormats';
import { RequestStatusBadge } from './RequestStatusBadge';
import { useRequestOutcome } from './useRequestOutcome';

interface RequestDetailsProps {
  request: ScheduleRequestSchema;
  /** Replaces the status badge. */
  badge?: ReactNode;
}

/** The content of a request's card or sheet. */
export function RequestDetails({ request, badge }: RequestDetailsProps) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { formatDate } = useFormats();
  const { formatSlotStart } = useSlotFormats();
  const outcome = useRequestOutcome(request);
  const { student, fromSlot, toSlot, status } = request;

  function renderSlot(label: string, slot: SlotSchema) {
    return (
      <View style={tw`flex-1`}>
        <Caption>{label}</Caption>
        <AppText weight="bold">{formatSlotStart(slot)}</AppText>
        {fromSlot.subject !== toSlot.subject && (
          <Caption>{slot.subject}</Caption>
        )}
      </View>
    );
  }

  return (
    <>
      <View style={tw`-my-2.5`}>
        <ListRow
          leading={<Avatar name={student.name} />}
          title={student.name}
          subtitle={t('schedule.requests.summary', {
            subject: fromSlot.subject,
            date: formatDate(
              getFirstOccurrence(toSlot.weekday, request.startsOn),
              'short',
            ),
          })}
          badge={badge ?? <RequestStatusBadge status={status} />}
        />
      </View>
      <View
        style={tw`flex-row items-center gap-3 rounded-panel bg-surface px-3.5 py-2.5`}
      >
        {renderSlot(t('schedule.requests.from'), fromSlot)}
        <Icon icon={ArrowRight} />
        {renderSlot(t('schedule.requests.to'), toSlot)}
      </View>
      {request.reason ? (
        <AppText color="textSecondary">{`“${request.reason}”`}</AppText>
      ) : null}
      {status !== 'pending' && <Caption weight="semibold">{outcome}</Caption>}
      {request.declineNote ? (
        <AppText>
          {t('schedule.requests.centerNote', { note: request.declineNote })}
        </AppText>
      ) : null}
    </>
  );
}
