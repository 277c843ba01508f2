import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/feedback/toast';
import { ConfirmButton } from '../../components/modals/ConfirmButton';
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

  async function handleConfirm() {
    await withdrawRequest({ id: request.id }).unwrap();
    showToast(t('schedule.withdraw.saved'));
  }

  return (
    <ConfirmButton
      variant="danger"
      label={t('schedule.withdraw.label')}
      sheet={{
        icon: Undo2,
        title: t('schedule.withdraw.title'),
        description: t('schedule.withdraw.description', {
          name: getFirstName(request.student.name),
        }),
        confirmLabel: t('schedule.withdraw.confirm'),
        cancelLabel: t('schedule.withdraw.cancel'),
      }}
      onConfirm={handleConfirm}
    />
  );
}
