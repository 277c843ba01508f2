import BellRing from 'lucide-react-native/icons/bell-ring';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/images/Icon';
import { Card } from '../../components/layout/Card';
import { AppText } from '../../components/text/AppText';
import { useTheme } from '../../themes/ThemeProvider';
import { TONES } from '../../themes/colors';
import { useWindowSize } from '../../themes/useWindowSize';
import type { MainGroup } from './board-items';

const TILE_STYLES = {
  waiting: { tone: 'warning', icon: BellRing },
  here: { tone: 'primary', icon: CircleCheck },
  due: { tone: 'info', icon: Clock },
} as const;

// Three tiles share a phone's width.
const MAX_FONT_SCALE = 1.2;

interface BoardTileProps {
  group: MainGroup;
  count: number;
  onPress?: () => void;
}

export function BoardTile({ group, count, onPress }: BoardTileProps) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { isTablet, isNarrow } = useWindowSize();
  const { tone, icon } = TILE_STYLES[group];
  const color = TONES[tone].text;
  return (
    <Card
      accessible
      tone={tone}
      onPress={onPress}
      style={tw.style('gap-0 py-3', isNarrow ? 'px-2.5' : 'px-3')}
    >
      <View style={tw`flex-row items-center justify-between`}>
        <AppText
          variant="title"
          color={color}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {count}
        </AppText>
        <Icon icon={icon} color={color} />
      </View>
      <AppText
        variant="caption"
        weight="semibold"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {t(`desk.groups.${group}.${isTablet ? 'title' : 'tile'}`)}
      </AppText>
    </Card>
  );
}
