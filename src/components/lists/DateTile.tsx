import { View } from 'react-native';
import { useDateFormats } from '../../i18n/useDateFormats';
import { useTheme } from '../../themes/ThemeProvider';
import { getWeekday } from '../../utils/dates';
import { AppText } from '../text/AppText';

interface DateTileProps {
  date: string;
  caption?: 'month' | 'weekday';
}

/** The day of the month under its month or weekday, at the start of a row. */
export function DateTile({ date, caption = 'month' }: DateTileProps) {
  const { tw } = useTheme();
  const { formatDate, formatWeekday } = useDateFormats();
  return (
    <View style={tw`min-w-target items-center`}>
      <AppText
        variant="footnote"
        weight="semibold"
        color="textSecondary"
        style={tw`uppercase`}
      >
        {caption === 'month'
          ? formatDate(date, 'month')
          : formatWeekday(getWeekday(date), 'short')}
      </AppText>
      <AppText variant="heading">{formatDate(date, 'day')}</AppText>
    </View>
  );
}
