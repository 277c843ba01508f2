import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from '../../themes/ThemeProvider';
import { useWindowSize } from '../../themes/useWindowSize';
import { TimeField } from './TimeField';
import {
  endsNextDay,
  shiftEndTime,
  shiftEndTimeWithinDay,
  type TimeRange,
} from './time-range';

interface TimeRangeFieldsProps {
  value: TimeRange;
  onChange: (value: TimeRange) => void;
  /** Reads an end time at or before the start time as one on the next day. */
  canEndNextDay?: boolean;
  /** Shown under the end time. */
  error?: string;
}

/** A start and an end time. A new start time moves the end time with it. */
export function TimeRangeFields({
  value,
  onChange,
  canEndNextDay,
  error,
}: TimeRangeFieldsProps) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { isNarrow } = useWindowSize();
  const columnStyle = tw.style(!isNarrow && 'flex-1');
  const getEndTime = canEndNextDay ? shiftEndTime : shiftEndTimeWithinDay;
  return (
    <View style={tw.style('gap-3', !isNarrow && 'flex-row')}>
      <View style={columnStyle}>
        <TimeField
          label={t('common.timeRange.startTime')}
          value={value.startTime}
          onChange={startTime =>
            onChange({ startTime, endTime: getEndTime(value, startTime) })
          }
        />
      </View>
      <View style={columnStyle}>
        <TimeField
          label={t('common.timeRange.endTime')}
          value={value.endTime}
          hint={
            canEndNextDay && endsNextDay(value)
              ? t('common.timeRange.nextDay')
              : undefined
          }
          error={error}
          onChange={endTime =>
            onChange({ startTime: value.startTime, endTime })
          }
        />
      </View>
    </View>
  );
}
