import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppPressable } from '../../../components/buttons/AppPressable';
import { IconButton } from '../../../components/buttons/IconButton';
import { AppText } from '../../../components/text/AppText';
import { Caption } from '../../../components/text/Caption';
import { useFormats } from '../../../hooks/useFormats';
import { useIsReadOnly } from '../../../hooks/useIsReadOnly';
import type { AvailabilityRangeBody } from '../../../redux/api/generated-api';
import { useTheme } from '../../../themes/ThemeProvider';

interface AvailabilityDayRowProps {
  weekday: number;
  ranges: AvailabilityRangeBody[];
  emptyText: string;
  onAdd: () => void;
  onEdit: (range: AvailabilityRangeBody) => void;
}

export function AvailabilityDayRow({
  weekday,
  ranges,
  emptyText,
  onAdd,
  onEdit,
}: AvailabilityDayRowProps) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const isReadOnly = useIsReadOnly();
  const { formatLocalTimeRange, formatWeekday } = useFormats();

  function renderRange(range: AvailabilityRangeBody, index: number) {
    const hours = formatLocalTimeRange(range.start, range.end);
    return (
      <AppPressable
        key={index}
        aria-label={`${formatWeekday(weekday)}, ${hours}`}
        disabled={isReadOnly}
        onPress={() => onEdit(range)}
        style={tw`min-h-target max-w-full justify-center rounded-full bg-primarySurface px-3.5`}
      >
        <Caption weight="semibold" color="primaryText">
          {hours}
        </Caption>
      </AppPressable>
    );
  }

  return (
    <View style={tw`-mr-2 flex-row items-center gap-2 py-2`}>
      <AppText weight="semibold" style={tw`min-w-target`}>
        {formatWeekday(weekday, 'short')}
      </AppText>
      <View style={tw`flex-1 flex-row flex-wrap gap-1.5`}>
        {ranges.length > 0 ? (
          ranges.map(renderRange)
        ) : (
          <Caption style={tw`px-3.5`}>{emptyText}</Caption>
        )}
      </View>
      <IconButton
        icon={Plus}
        label={t('team.availability.addOn', {
          weekday: formatWeekday(weekday),
        })}
        isDisabled={isReadOnly}
        onPress={onAdd}
      />
    </View>
  );
}
