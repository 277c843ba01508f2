import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../themes/ThemeProvider';
import type { Tone } from '../../themes/colors';
import { useWindowSize } from '../../themes/useWindowSize';
import { Illustration } from '../images/Illustration';
import { AppText } from '../text/AppText';

export interface IllustratedHeadingProps {
  icon?: LucideIcon;
  tone?: Tone;
  title: string;
  description?: ReactNode;
  /** The size for a sheet, or for a section of a screen. */
  isCompact?: boolean;
}

export function IllustratedHeading({
  icon,
  tone,
  title,
  description,
  isCompact,
}: IllustratedHeadingProps) {
  const { tw } = useTheme();
  const { isNarrow } = useWindowSize();
  return (
    <View style={tw`items-center gap-2`}>
      {icon && (
        <Illustration
          icon={icon}
          tone={tone}
          isCompact={isCompact || isNarrow}
        />
      )}
      <AppText
        role="heading"
        variant={isCompact ? 'heading' : 'title'}
        isCentered
        style={tw`mt-1`}
      >
        {title}
      </AppText>
      {description ? (
        <AppText color="textSecondary" isCentered style={tw`max-w-84`}>
          {description}
        </AppText>
      ) : null}
    </View>
  );
}
