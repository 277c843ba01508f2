import { View } from 'react-native';
import { useTheme } from '../../themes/ThemeProvider';
import { InlineButton, type InlineAction } from '../buttons/InlineButton';
import { AppText } from '../text/AppText';

interface SectionHeaderProps {
  title: string;
  action?: InlineAction;
}

export function SectionHeader({ title, action }: SectionHeaderProps) {
  const { tw } = useTheme();
  return (
    <View style={tw`-mb-2.5 -mt-1.5 min-h-target flex-row items-center gap-3`}>
      <AppText role="heading" variant="heading" style={tw`flex-1 py-2`}>
        {title}
      </AppText>
      {action && <InlineButton {...action} />}
    </View>
  );
}
