import { View } from 'react-native';
import { Screen, type ScreenProps } from '../../components/layout/Screen';
import { useTheme } from '../../themes/ThemeProvider';

/** A Screen that keeps a phone's width on a tablet. */
export function AuthScreen({
  header,
  footer,
  children,
}: Pick<ScreenProps, 'header' | 'footer' | 'children'>) {
  const { tw } = useTheme();
  const column = tw`w-full max-w-105 self-center`;
  return (
    <Screen
      header={header}
      footer={footer && <View style={[column, tw`gap-2.5`]}>{footer}</View>}
    >
      <View style={[column, tw`grow gap-3`]}>{children}</View>
    </Screen>
  );
}
