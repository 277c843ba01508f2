import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDateFormats } from '../../i18n/useDateFormats';
import { useTheme } from '../../themes/ThemeProvider';
import { Chip } from '../buttons/Chip';
import { IconButton } from '../buttons/IconButton';
import { AppText } from '../text/AppText';

const MONTH_NUMBERS = Array.from({ length: 12 }, (_, index) =>
  String(index + 1).padStart(2, '0'),
);

/** Each month is given as its first date. */
interface MonthPickerProps {
  value: string;
  minMonth: string;
  maxMonth: string;
  onChange: (month: string) => void;
}

export function MonthPicker({
  value,
  minMonth,
  maxMonth,
  onChange,
}: MonthPickerProps) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { formatDate } = useDateFormats();
  const [year, setYear] = useState(Number(value.slice(0, 4)));
  const months = MONTH_NUMBERS.map(monthNumber => `${year}-${monthNumber}-01`);

  return (
    <View style={tw`gap-2`}>
      <View style={tw`flex-row items-center justify-between`}>
        <IconButton
          icon={ChevronLeft}
          label={t('common.previousYear')}
          isDisabled={`${year}-01-01` <= minMonth}
          onPress={() => setYear(year - 1)}
        />
        <AppText variant="heading">{year}</AppText>
        <IconButton
          icon={ChevronRight}
          label={t('common.nextYear')}
          isDisabled={`${year}-12-01` >= maxMonth}
          onPress={() => setYear(year + 1)}
        />
      </View>
      {/* As high as the days of MonthCalendar, so that its sheet does not jump. */}
      <View
        role="radiogroup"
        style={tw`min-h-75 flex-row flex-wrap content-around justify-between`}
      >
        {months.map(month => (
          <Chip
            key={month}
            role="radio"
            aria-label={formatDate(month, 'monthYear')}
            label={formatDate(month, 'month')}
            isSelected={month === value}
            isDisabled={month < minMonth || month > maxMonth}
            onPress={() => onChange(month)}
            style={tw`min-h-control w-[31%]`}
          />
        ))}
      </View>
    </View>
  );
}
