import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { ButtonRow } from '../../components/buttons/ButtonRow';
import { showToast } from '../../components/feedback/toast';
import { Card } from '../../components/layout/Card';
import { Caption } from '../../components/text/Caption';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useIsReadOnly } from '../../hooks/useIsReadOnly';
import type { PendingScheduleRequestSchema } from '../../redux/api/generated-api';
import { useApproveScheduleRequestMutation } from '../../redux/api/scheduling-api';
import { getFirstName } from '../../utils/names';
import { SeatBadge } from '../slots/SeatBadge';
import { DeclineRequestSheet } from './DeclineRequestSheet';
import { RequestDetails } from './RequestDetails';

export function PendingRequestCard({
  request,
  availableSeatCount,
}: PendingScheduleRequestSchema) {
  const { t } = useTranslation();
  const isReadOnly = useIsReadOnly();
  const [approveRequest] = useApproveScheduleRequestMutation();
  const [isDeclining, setIsDeclining] = useState(false);
  const { name } = request.student;

  const [handleApprove, isApproving] = useAsyncAction(async () => {
    const { declineReason } = await approveRequest({ id: request.id }).unwrap();
    if (declineReason) {
      const reason = t(`schedule.declineReason.${declineReason}`);
      showToast(t('schedule.requests.autoDeclined', { reason }), {
        isError: true,
      });
    } else {
      showToast(t('schedule.requests.approved', { name: getFirstName(name) }));
    }
  });

  return (
    <Card>
      <RequestDetails
        request={request}
        badge={<SeatBadge availableSeatCount={availableSeatCount} />}
      />
      {availableSeatCount === 0 && (
        <Caption color="dangerText">
          {t('schedule.requests.fullWarning')}
        </Caption>
      )}
      <ButtonRow>
        <Button
          isCompact
          variant="secondary"
          label={t('schedule.requests.decline')}
          accessibilityLabel={t('schedule.requests.declineFor', { name })}
          isDisabled={isReadOnly || isApproving}
          onPress={() => setIsDeclining(true)}
        />
        <Button
          isCompact
          label={t('schedule.requests.approve')}
          accessibilityLabel={t('schedule.requests.approveFor', { name })}
          isDisabled={isReadOnly}
          isBusy={isApproving}
          onPress={handleApprove}
        />
      </ButtonRow>
      {isDeclining && (
        <DeclineRequestSheet
          request={request}
          onClose={() => setIsDeclining(false)}
        />
      )}
    </Card>
  );
}
