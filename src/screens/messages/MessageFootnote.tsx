import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { Icon } from '../../components/images/Icon';
import { AppText, type AppTextProps } from '../../components/text/AppText';
import { useTheme } from '../../themes/ThemeProvider';

interface MessageFootnoteProps extends Pick<AppTextProps, 'color' | 'weight'> {
  text: string;
  icon?: LucideIcon;
}

export function MessageFootnote({
  text,
  icon,
  color = 'textSecondary',
  weight,
}: MessageFootnoteProps) {
  const { tw } = useTheme();
  return (
    <View style={tw`max-w-[82%] shrink flex-row items-center gap-1`}>
      {icon && <Icon icon={icon} size={14} color={color} />}
      <AppText
        variant="footnote"
        color={color}
        weight={weight}
        style={tw`shrink`}
      >
        {text}
      </AppText>
    </View>
  );
}
