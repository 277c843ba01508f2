import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../themes/ThemeProvider';
import { useWindowSize } from '../../themes/useWindowSize';
import { Avatar } from '../images/Avatar';
import { AppText } from '../text/AppText';
import { Caption } from '../text/Caption';

interface PersonHeaderProps {
  name: string;
  /** Defaults to name. */
  title?: string;
  subtitle?: string;
  /** The size for the top of a screen that is not narrow. The default suits a card or a sheet. */
  isLarge?: boolean;
  trailing?: ReactNode;
}

export function PersonHeader({
  name,
  title = name,
  subtitle,
  isLarge,
  trailing,
}: PersonHeaderProps) {
  const { tw } = useTheme();
  const { isNarrow } = useWindowSize();
  const hasLargeSize = isLarge && !isNarrow;
  const defaultAvatarSize = isNarrow ? 44 : 52;
  return (
    <View style={tw`flex-row items-center gap-3`}>
      <Avatar name={name} size={hasLargeSize ? 64 : defaultAvatarSize} />
      <View style={tw`flex-1`}>
        <AppText role="heading" variant={hasLargeSize ? 'title' : 'heading'}>
          {title}
        </AppText>
        {subtitle ? <Caption>{subtitle}</Caption> : null}
      </View>
      {trailing}
    </View>
  );
}
