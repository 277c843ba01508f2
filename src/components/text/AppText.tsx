import { Text, type TextProps } from 'react-native';
import { useTheme } from '../../themes/ThemeProvider';
import type { ColorName } from '../../themes/colors';
import {
  FONT_FAMILIES,
  TEXT_STYLES,
  type FontWeight,
  type TextVariant,
} from '../../themes/typography';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorName;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  weight,
  color = 'text',
  isCentered,
  style,
  ...textProps
}: AppTextProps) {
  const { tw, colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={2}
      style={[
        TEXT_STYLES[variant],
        { color: colors[color] },
        weight && { fontFamily: FONT_FAMILIES[weight] },
        isCentered && tw`text-center`,
        style,
      ]}
      {...textProps}
    />
  );
}
