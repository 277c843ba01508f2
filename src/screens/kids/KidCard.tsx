import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { AppPressable } from '../../components/buttons/AppPressable';
import { PersonHeader } from '../../components/headers/PersonHeader';
import { Icon } from '../../components/images/Icon';
import { Card } from '../../components/layout/Card';
import { useTheme } from '../../themes/ThemeProvider';
import { getFirstName } from '../../utils/names';
import { DayPanels } from './DayPanels';
import { PickupActions, type PickupActionsProps } from './PickupActions';
import { useAttendanceLabels } from './useAttendanceLabels';

export function KidCard({ kid, sender }: PickupActionsProps) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const navigation = useNavigation();
  const { describeSlot } = useAttendanceLabels();
  const { student, attendances, currentAttendance } = kid;
  const subtitle =
    attendances.length > 1
      ? t('kids.sessionCount', { sessionCount: attendances.length })
      : currentAttendance && describeSlot(currentAttendance.slot);

  return (
    <Card role="group" aria-label={student.name}>
      <AppPressable
        accessibilityHint={t('kids.openDetail')}
        onPress={() =>
          navigation.navigate('ChildDetail', { studentId: student.id })
        }
        style={tw`gap-3 rounded-panel`}
      >
        <PersonHeader
          name={student.name}
          title={getFirstName(student.name)}
          subtitle={subtitle}
          trailing={<Icon icon={ChevronRight} color="textSecondary" />}
        />
        <DayPanels kid={kid} />
      </AppPressable>
      <PickupActions kid={kid} sender={sender} />
    </Card>
  );
}
