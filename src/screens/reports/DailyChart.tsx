import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/layout/Card';
import { AppText } from '../../components/text/AppText';
import { useFormats } from '../../hooks/useFormats';
import type { ReportDaySchema } from '../../redux/api/generated-api';
import { useTheme } from '../../themes/ThemeProvider';

// In stacking order, from the top.
const SERIES = [
  { metric: 'absenceCount', color: 'accentText' },
  { metric: 'visitCount', color: 'primary' },
] as const;

export function DailyChart({ days }: { days: ReportDaySchema[] }) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { formatDate } = useFormats();
  const highestCount = Math.max(
    1,
    ...days.map(day => day.visitCount + day.absenceCount),
  );
  const axisMiddle = Math.ceil(highestCount / 2);
  const axisMaximum = axisMiddle * 2;
  const labeledDays = days.filter(
    (_day, index) => index === 0 || index === days.length - 1,
  );

  return (
    <Card>
      <View style={tw`flex-row flex-wrap items-center gap-x-3`}>
        <AppText weight="semibold" style={tw`grow`}>
          {t('reports.byDay')}
        </AppText>
        {[...SERIES].reverse().map(({ metric, color }) => (
          <View key={metric} style={tw`flex-row items-center gap-1.5`}>
            <View style={tw`h-2.5 w-2.5 rounded-full bg-${color}`} />
            <ChartLabel text={t(`reports.metrics.${metric}.label`)} />
          </View>
        ))}
      </View>
      <View
        accessible
        role="img"
        aria-label={t('reports.chartSummary', { count: highestCount })}
        style={tw`gap-1.5 pt-2`}
      >
        <View style={tw`h-32`}>
          <View style={tw`absolute inset-x-0 -inset-y-2 justify-between`}>
            {[axisMaximum, axisMiddle, 0].map(tick => (
              <View key={tick} style={tw`h-4 flex-row items-center`}>
                <View style={tw`min-w-7`}>
                  <ChartLabel text={String(tick)} />
                </View>
                <View style={tw`h-px flex-1 bg-border`} />
              </View>
            ))}
          </View>
          <View style={tw`flex-1 flex-row pl-7`}>
            {days.map(day => (
              <View key={day.date} style={tw`flex-1 items-center justify-end`}>
                {SERIES.map(({ metric, color }) => (
                  <View
                    key={metric}
                    style={[
                      tw`w-2/3 max-w-7 rounded-sm bg-${color}`,
                      { height: `${(day[metric] / axisMaximum) * 100}%` },
                    ]}
                  />
                ))}
              </View>
            ))}
          </View>
        </View>
        <View style={tw`flex-row justify-between pl-7`}>
          {labeledDays.map(({ date }) => (
            <ChartLabel key={date} text={formatDate(date, 'weekdayShort')} />
          ))}
        </View>
      </View>
    </Card>
  );
}

function ChartLabel({ text }: { text: string }) {
  return (
    <AppText
      variant="footnote"
      color="textSecondary"
      maxFontSizeMultiplier={1.2}
    >
      {text}
    </AppText>
  );
}
