import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { showToast } from '../../components/feedback/toast';
import { ConfirmSheet } from '../../components/modals/ConfirmSheet';
import {
  useWithdrawScheduleRequestMutation,
  type ScheduleRequestSchema,
} from '../../redux/api/generated-api';
import { getFirstName } from '../../utils/names';

export function WithdrawRequestButton({
  request,
}: {
  request: ScheduleRequestSchema;
}) {
  const { t } = useTranslation();
  const [withdrawRequest] = useWithdrawScheduleRequestMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  async function handleConfirm() {
    await withdrawRequest({ id: request.id }).unwrap();
    showToast(t('schedule.withdraw.saved'));
  }

  return (
    <>
      <Button
        variant="danger"
        label={t('schedule.withdraw.label')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          icon={Undo2}
          title={t('schedule.withdraw.title')}
          description={t('schedule.withdraw.description', {
            name: getFirstName(request.student.name),
          })}
          confirmLabel={t('schedule.withdraw.confirm')}
          cancelLabel={t('schedule.withdraw.cancel')}
          onConfirm={handleConfirm}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
