import Info from 'lucide-react-native/icons/info';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/feedback/Banner';
import { showToast } from '../../../components/feedback/toast';
import { ConfirmButton } from '../../../components/modals/ConfirmButton';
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
  const [includesFollowing, setIncludesFollowing] = useState(false);

  async function handleConfirm() {
    await deleteShift({ id: shift.id, includesFollowing }).unwrap();
    showToast(
      t(
        includesFollowing ? 'team.shifts.seriesDeleted' : 'team.shifts.deleted',
      ),
    );
  }

  const sheetContent = (
    <>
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
    </>
  );

  return (
    <ConfirmButton
      variant="danger"
      icon={Trash}
      label={t('common.delete')}
      isDisabled={isReadOnly}
      sheet={{
        icon: Trash,
        title: t('team.shifts.deleteTitle'),
        description: formatShiftPeriod(shift),
        confirmLabel: t('common.delete'),
        children: sheetContent,
      }}
      onConfirm={handleConfirm}
    />
  );
}
