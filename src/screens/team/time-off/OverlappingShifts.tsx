import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../../components/images/Icon';
import { Caption } from '../../../components/text/Caption';
import type { ShiftSummarySchema } from '../../../redux/api/generated-api';
import { useTheme } from '../../../themes/ThemeProvider';
import { useShiftText } from '../shifts/useShiftText';

/** Renders nothing without a shift. */
export function OverlappingShifts({
  shifts,
}: {
  shifts: ShiftSummarySchema[];
}) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { formatShiftPeriod } = useShiftText();
  if (shifts.length === 0) {
    return null;
  }
  return (
    <View
      style={tw`flex-row gap-2.5 rounded-panel bg-warningSurface px-3.5 py-2.5`}
    >
      <Icon icon={TriangleAlert} color="warningText" />
      <View style={tw`flex-1 gap-0.5`}>
        <Caption weight="bold" color="warningText">
          {t('team.timeOff.overlapCount', { count: shifts.length })}
        </Caption>
        {shifts.map(shift => (
          <Caption key={shift.id} color="warningText">
            {formatShiftPeriod(shift)}
          </Caption>
        ))}
      </View>
    </View>
  );
}
