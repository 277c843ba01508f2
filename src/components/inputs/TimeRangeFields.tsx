import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from '../../themes/ThemeProvider';
import { useWindowSize } from '../../themes/useWindowSize';
import { TimeField } from './TimeField';
import { shiftEndTime, type TimeRange } from './time-range';

interface TimeRangeFieldsProps {
  value: TimeRange;
  onChange: (value: TimeRange) => void;
  /** Shown under the end time. */
  error?: string;
}

/** A start and an end time. A new start time moves the end time with it. */
export function TimeRangeFields({
  value,
  onChange,
  error,
}: TimeRangeFieldsProps) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { isNarrow } = useWindowSize();
  const columnStyle = tw.style(!isNarrow && 'flex-1');
  return (
    <View style={tw.style('gap-3', !isNarrow && 'flex-row')}>
      <View style={columnStyle}>
        <TimeField
          label={t('schedule.slotForm.startTime')}
          value={value.startTime}
          onChange={startTime =>
            onChange({ startTime, endTime: shiftEndTime(value, startTime) })
          }
        />
      </View>
      <View style={columnStyle}>
        <TimeField
          label={t('schedule.slotForm.endTime')}
          value={value.endTime}
          error={error}
          onChange={endTime =>
            onChange({ startTime: value.startTime, endTime })
          }
        />
      </View>
    </View>
  );
}
