import { View } from 'react-native';
import { useTheme } from '../../themes/ThemeProvider';

export function Divider() {
  const { tw } = useTheme();
  return <View style={tw`h-px bg-border`} />;
}
