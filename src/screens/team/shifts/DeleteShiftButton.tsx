import Info from 'lucide-react-native/icons/info';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { Banner } from '../../../components/feedback/Banner';
import { showToast } from '../../../components/feedback/toast';
import { ConfirmSheet } from '../../../components/modals/ConfirmSheet';
import { useIsReadOnly } from '../../../hooks/useIsReadOnly';
import {
  useDeleteShiftMutation,
  type ShiftSchema,
} from '../../../redux/api/generated-api';
import { SeriesScopeField } from './SeriesScopeField';
import { useShiftText } from './useShiftText';

export function DeleteShiftButton({ shift }: { shift: ShiftSchema }) {
  const { t } = useTranslation();
  const isReadOnly = useIsReadOnly();
  const { formatShiftPeriod } = useShiftText();
  const [deleteShift] = useDeleteShiftMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const [includesFollowing, setIncludesFollowing] = useState(false);

  async function handleConfirm() {
    await deleteShift({ id: shift.id, includesFollowing }).unwrap();
    showToast(
      t(
        includesFollowing ? 'team.shifts.seriesDeleted' : 'team.shifts.deleted',
      ),
    );
  }

  return (
    <>
      <Button
        variant="danger"
        icon={Trash}
        label={t('common.delete')}
        isDisabled={isReadOnly}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          icon={Trash}
          title={t('team.shifts.deleteTitle')}
          description={formatShiftPeriod(shift)}
          confirmLabel={t('common.delete')}
          onConfirm={handleConfirm}
          onClose={() => setIsConfirming(false)}
        >
          {shift.status === 'cover_open' && (
            <Banner
              tone="warning"
              icon={Info}
              message={t('team.shifts.deleteClosesCover')}
            />
          )}
          {shift.seriesId !== null && (
            <SeriesScopeField
              value={includesFollowing}
              onChange={setIncludesFollowing}
            />
          )}
        </ConfirmSheet>
      )}
    </>
  );
}
