import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import Pencil from 'lucide-react-native/icons/pencil';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { ButtonRow } from '../../../components/buttons/ButtonRow';
import { Banner } from '../../../components/feedback/Banner';
import { IconCircle } from '../../../components/images/IconCircle';
import { ListGroup } from '../../../components/lists/ListGroup';
import { ListRow } from '../../../components/lists/ListRow';
import { BottomSheet } from '../../../components/modals/BottomSheet';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useFormats } from '../../../hooks/useFormats';
import { useIsReadOnly } from '../../../hooks/useIsReadOnly';
import { useMembership } from '../../../hooks/useMembership';
import type { ShiftSchema } from '../../../redux/api/generated-api';
import { joinDetails } from '../../../utils/details';
import { CoverRequestButton } from '../covers/CoverRequestButton';
import { DeleteShiftButton } from './DeleteShiftButton';
import { ShiftAvatar } from './ShiftAvatar';
import { hasShiftEnded } from './shift-weeks';
import { useShiftText } from './useShiftText';

interface ShiftSheetProps {
  shift: ShiftSchema;
  onClose: () => void;
}

/** A shift's details and actions, for its staff member or an admin. */
export function ShiftSheet({ shift, onClose }: ShiftSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useMembership();
  const isReadOnly = useIsReadOnly();
  const hasEnded = hasShiftEnded(shift, useCurrentTime());
  const { formatDate, formatTimeRange, getLocalDate } = useFormats();
  const { formatTotalHours } = useShiftText();

  function openForm() {
    onClose();
    navigation.navigate('ShiftForm', { shift });
  }

  return (
    <BottomSheet
      title={formatDate(getLocalDate(shift.start), 'weekdayLong')}
      onClose={onClose}
    >
      <ListGroup>
        <ListRow
          leading={<IconCircle icon={Clock} />}
          title={formatTimeRange(shift.start, shift.end)}
          subtitle={joinDetails(
            formatTotalHours([shift]),
            shift.seriesId !== null && t('team.shifts.repeatsWeekly'),
          )}
        />
        <ListRow
          leading={<ShiftAvatar shift={shift} />}
          title={shift.staffName ?? t('team.shifts.unassigned')}
          subtitle={
            hasEnded
              ? undefined
              : t(
                  `team.shifts.status.${shift.staffId ? shift.status : 'unassigned'}`,
                )
          }
        />
      </ListGroup>
      {shift.conflicts.map(conflict => (
        <Banner
          key={conflict}
          tone="danger"
          icon={TriangleAlert}
          message={t(`team.conflicts.${conflict}`)}
        />
      ))}
      {shift.staffId !== null && !hasEnded && (
        <CoverRequestButton shift={shift} onDone={onClose} />
      )}
      {role === 'admin' && (
        <ButtonRow>
          <Button
            variant="secondary"
            icon={Pencil}
            label={t('common.edit')}
            isDisabled={isReadOnly}
            onPress={openForm}
          />
          <DeleteShiftButton shift={shift} />
        </ButtonRow>
      )}
    </BottomSheet>
  );
}
