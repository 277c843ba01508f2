import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipSelect } from '../../components/inputs/ChipSelect';
import { useToday } from '../../hooks/useToday';
import { ReportRangeSheet } from './ReportRangeSheet';
import {
  buildRecentRange,
  countRangeDays,
  type ReportRange,
} from './report-range';

const PRESET_DAY_COUNTS = [7, 30, 90];

interface ReportRangePickerProps {
  range: ReportRange;
  onChange: (range: ReportRange) => void;
}

export function ReportRangePicker({ range, onChange }: ReportRangePickerProps) {
  const { t } = useTranslation();
  const today = useToday();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const dayCount = countRangeDays(range);
  const isPreset =
    range.toDate === today && PRESET_DAY_COUNTS.includes(dayCount);

  return (
    <>
      <ChipSelect<number | 'custom'>
        options={[
          ...PRESET_DAY_COUNTS.map(count => ({
            value: count,
            label: t('reports.lastDays', { count }),
          })),
          { value: 'custom', label: t('reports.dates'), icon: Calendar },
        ]}
        value={isPreset ? dayCount : 'custom'}
        onChange={value =>
          value === 'custom'
            ? setIsSheetOpen(true)
            : onChange(buildRecentRange(today, value))
        }
      />
      {isSheetOpen && (
        <ReportRangeSheet
          range={range}
          onChange={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
