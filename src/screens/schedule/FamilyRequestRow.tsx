import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/lists/ListRow';
import { BottomSheet } from '../../components/modals/BottomSheet';
import type { ScheduleRequestSchema } from '../../redux/api/generated-api';
import { getFirstName } from '../../utils/names';
import { RequestDetails } from '../requests/RequestDetails';
import { RequestStatusBadge } from '../requests/RequestStatusBadge';
import { useRequestOutcome } from '../requests/useRequestOutcome';
import { useSlotFormats } from '../slots/useSlotFormats';
import { WithdrawRequestButton } from './WithdrawRequestButton';

export function FamilyRequestRow({
  request,
}: {
  request: ScheduleRequestSchema;
}) {
  const { t } = useTranslation();
  const { formatSlotDay } = useSlotFormats();
  const outcome = useRequestOutcome(request);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        title={t('schedule.family.requestTitle', {
          name: getFirstName(request.student.name),
          subject: request.fromSlot.subject,
          day: formatSlotDay(request.toSlot),
        })}
        subtitle={outcome}
        badge={<RequestStatusBadge status={request.status} />}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <BottomSheet
          title={t('schedule.family.requestSheet')}
          onClose={() => setIsSheetOpen(false)}
        >
          <RequestDetails request={request} />
          {request.status === 'pending' && (
            <WithdrawRequestButton request={request} />
          )}
        </BottomSheet>
      )}
    </>
  );
}
