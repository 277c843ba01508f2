import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/layout/Card';
import { AppText } from '../../components/text/AppText';
import type { ReportCountsSchema } from '../../redux/api/generated-api';
import { useTheme } from '../../themes/ThemeProvider';
import { TONES } from '../../themes/colors';
import { METRICS, TONE_BY_METRIC, type Metric } from './metrics';

interface MetricTilesProps {
  totals: ReportCountsSchema;
  selectedMetric: Metric;
  onSelect: (metric: Metric) => void;
}

/** The totals. The selected one is listed by student. */
export function MetricTiles({
  totals,
  selectedMetric,
  onSelect,
}: MetricTilesProps) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  return (
    <View role="radiogroup" style={tw`flex-row flex-wrap gap-2`}>
      {METRICS.map(metric => {
        const tone = TONE_BY_METRIC[metric];
        const color = TONES[tone].text;
        const isSelected = metric === selectedMetric;
        return (
          <Card
            key={metric}
            role="radio"
            aria-checked={isSelected}
            tone={tone}
            onPress={() => onSelect(metric)}
            style={tw`min-w-[26%] grow gap-0 border-2 px-3 py-2.5 border-${isSelected ? color : 'transparent'}`}
          >
            <AppText variant="title" color={color}>
              {totals[metric]}
            </AppText>
            <AppText variant="badge" color={color}>
              {t(`reports.metrics.${metric}.label`)}
            </AppText>
          </Card>
        );
      })}
    </View>
  );
}
