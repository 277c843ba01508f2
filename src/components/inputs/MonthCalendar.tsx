import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import moment from 'moment-timezone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDateFormats } from '../../i18n/useDateFormats';
import { useTheme } from '../../themes/ThemeProvider';
import { addDays, DATE_FORMAT, getWeekday } from '../../utils/dates';
import { AppPressable } from '../buttons/AppPressable';
import { IconButton } from '../buttons/IconButton';
import { Icon } from '../images/Icon';
import { AppText } from '../text/AppText';
import { MonthPicker } from './MonthPicker';

// Always six weeks, so that the calendar keeps its height from month to month.
const CELL_COUNT = 42;
const CELL_WIDTH = 'w-[14.28%]';

export interface MonthCalendarProps {
  value: string | null;
  onChange: (date: string) => void;
  today: string;
  minDate?: string;
  maxDate?: string;
}

function getMonthStart(date: string, monthOffset = 0): string {
  return moment
    .utc(date)
    .startOf('month')
    .add(monthOffset, 'months')
    .format(DATE_FORMAT);
}

export function MonthCalendar({
  value,
  onChange,
  today,
  minDate = '2000-01-01',
  maxDate = '2100-12-31',
}: MonthCalendarProps) {
  const { t, i18n } = useTranslation();
  const { tw } = useTheme();
  const { formatDate, formatWeekday } = useDateFormats();
  const [monthStart, setMonthStart] = useState(
    getMonthStart(value || (minDate > today ? minDate : today)),
  );
  const [isPickingMonth, setIsPickingMonth] = useState(false);
  const monthText = formatDate(monthStart, 'monthYear');
  const nextMonthStart = getMonthStart(monthStart, 1);
  const firstDate = moment
    .utc(monthStart)
    .locale(i18n.language)
    .startOf('week')
    .format(DATE_FORMAT);
  const dates = Array.from({ length: CELL_COUNT }, (_, index) =>
    addDays(firstDate, index),
  );

  function renderDay(date: string) {
    const isSelected = date === value;
    const isDisabled = date < minDate || date > maxDate;
    return (
      <AppPressable
        role="radio"
        aria-label={formatDate(date, 'weekdayLong')}
        aria-checked={isSelected}
        disabled={isDisabled}
        onPress={() => onChange(date)}
        style={tw.style(
          'h-11 w-11 items-center justify-center rounded-full',
          date === today && 'bg-primarySurface',
          isSelected && 'bg-primary',
          isDisabled && 'opacity-30',
        )}
      >
        <AppText
          weight={isSelected ? 'bold' : 'medium'}
          color={isSelected ? 'onPrimary' : 'text'}
          maxFontSizeMultiplier={1.4}
        >
          {formatDate(date, 'day')}
        </AppText>
      </AppPressable>
    );
  }

  function selectMonth(month: string) {
    setMonthStart(month);
    setIsPickingMonth(false);
  }

  if (isPickingMonth) {
    return (
      <MonthPicker
        value={monthStart}
        minMonth={getMonthStart(minDate)}
        maxMonth={getMonthStart(maxDate)}
        onChange={selectMonth}
      />
    );
  }
  return (
    <View style={tw`gap-2`}>
      <View style={tw`flex-row items-center justify-between`}>
        <IconButton
          icon={ChevronLeft}
          label={t('common.previousMonth')}
          isDisabled={monthStart <= minDate}
          onPress={() => setMonthStart(getMonthStart(monthStart, -1))}
        />
        <AppPressable
          aria-label={t('common.changeMonth', { month: monthText })}
          onPress={() => setIsPickingMonth(true)}
          style={tw`min-h-target shrink flex-row items-center gap-1 rounded-full px-3`}
        >
          <AppText weight="semibold" style={tw`shrink`}>
            {monthText}
          </AppText>
          <Icon icon={ChevronDown} size={18} color="primaryText" />
        </AppPressable>
        <IconButton
          icon={ChevronRight}
          label={t('common.nextMonth')}
          isDisabled={nextMonthStart > maxDate}
          onPress={() => setMonthStart(nextMonthStart)}
        />
      </View>
      <View aria-hidden style={tw`flex-row`}>
        {dates.slice(0, 7).map(date => (
          <AppText
            key={date}
            variant="footnote"
            color="textSecondary"
            isCentered
            maxFontSizeMultiplier={1.4}
            style={tw`${CELL_WIDTH}`}
          >
            {formatWeekday(getWeekday(date), 'short')}
          </AppText>
        ))}
      </View>
      <View role="radiogroup" style={tw`flex-row flex-wrap`}>
        {dates.map(date => (
          <View key={date} style={tw`h-11.5 items-center ${CELL_WIDTH}`}>
            {date >= monthStart && date < nextMonthStart && renderDay(date)}
          </View>
        ))}
      </View>
    </View>
  );
}
