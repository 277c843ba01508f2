import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Caption } from '../../../components/text/Caption';
import type { DeskStudent } from '../../../redux/desk/desk-selectors';
import { useAppSelector } from '../../../redux/hooks';
import { selectIsOnline } from '../../../redux/slices/connection-slice';
import { useTheme } from '../../../themes/ThemeProvider';
import { getFirstName } from '../../../utils/names';
import { CallButton } from '../CallButton';
import { listContactableGuardians } from '../desk-entries';

function getAlertOutcome(student: DeskStudent, isOnline: boolean) {
  if (
    !student.guardians.some(({ inviteStatus }) => inviteStatus === 'accepted')
  ) {
    return 'noRecipient';
  }
  return isOnline ? 'immediate' : 'deferred';
}

/** Says whether a check-out alerts student's family, and offers a call if it does not. */
export function PickupAlertHint({ student }: { student: DeskStudent }) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const isOnline = useAppSelector(selectIsOnline);
  const outcome = getAlertOutcome(student, isOnline);
  const [guardian] = listContactableGuardians(student);

  return (
    <View style={tw`flex-row items-center gap-3`}>
      <Caption style={tw`flex-1`}>
        {t(`desk.checkOut.alert.${outcome}`, {
          name: getFirstName(student.name),
        })}
      </Caption>
      {outcome === 'noRecipient' && guardian && (
        <CallButton name={guardian.name} phone={guardian.phone} />
      )}
    </View>
  );
}
