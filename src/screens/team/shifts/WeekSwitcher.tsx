import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../../components/buttons/IconButton';
import { AppText } from '../../../components/text/AppText';
import { Caption } from '../../../components/text/Caption';
import type { ShiftSchema } from '../../../redux/api/generated-api';
import { useTheme } from '../../../themes/ThemeProvider';
import { addDays } from '../../../utils/dates';
import { joinDetails } from '../../../utils/details';
import { WEEK_DAY_COUNT } from './shift-weeks';
import { useShiftText } from './useShiftText';

interface WeekSwitcherProps {
  weekStart: string;
  /** Undefined until the week has loaded. */
  shifts: ShiftSchema[] | undefined;
  onChange: (weekStart: string) => void;
}

export function WeekSwitcher({
  weekStart,
  shifts,
  onChange,
}: WeekSwitcherProps) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { formatTotalHours, formatWeek } = useShiftText();
  return (
    <View
      style={tw`min-h-control flex-row items-center rounded-card bg-surface p-1`}
    >
      <IconButton
        icon={ChevronLeft}
        label={t('team.schedule.previousWeek')}
        onPress={() => onChange(addDays(weekStart, -WEEK_DAY_COUNT))}
      />
      <View aria-live="polite" style={tw`flex-1`}>
        <AppText weight="semibold" isCentered>
          {formatWeek(weekStart)}
        </AppText>
        {shifts && (
          <Caption isCentered>
            {joinDetails(
              t('team.schedule.shiftCount', { count: shifts.length }),
              formatTotalHours(shifts),
            )}
          </Caption>
        )}
      </View>
      <IconButton
        icon={ChevronRight}
        label={t('team.schedule.nextWeek')}
        onPress={() => onChange(addDays(weekStart, WEEK_DAY_COUNT))}
      />
    </View>
  );
}
