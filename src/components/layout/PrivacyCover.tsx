import { useEffect, useState } from 'react';
import { AppState, View } from 'react-native';
import { useTheme } from '../../themes/ThemeProvider';
import { Logo } from '../images/Logo';

/** Hides the window's content in the app switcher. Each modal is a window and needs its own. */
export function PrivacyCover() {
  const { tw } = useTheme();
  const [isCovering, setIsCovering] = useState(false);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState =>
      setIsCovering(appState !== 'active'),
    );
    return () => subscription.remove();
  }, []);

  return isCovering ? (
    <View
      testID="privacy-cover"
      style={tw`absolute inset-0 z-100 items-center justify-center bg-background`}
    >
      <Logo size={96} />
    </View>
  ) : null;
}
