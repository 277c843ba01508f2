import { createContext, use, type ReactNode } from 'react';
import { Modal, Platform, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { useTheme } from '../../themes/ThemeProvider';

const IsInModalContext = createContext(false);

interface SheetWindowProps {
  label: string;
  /** Called on the Android back button. */
  onRequestClose: () => void;
  children: ReactNode;
}

/** A transparent window above the current one. */
export function SheetWindow({
  label,
  onRequestClose,
  children,
}: SheetWindowProps) {
  const { tw } = useTheme();
  const isInModal = use(IsInModalContext);

  // When nested modals unmount together, iOS dismisses only the inner one, and the outer one
  // then blocks every touch. An overlay has no view controller to dismiss.
  if (Platform.OS === 'ios' && isInModal) {
    return (
      // Like Modal, this keeps unhandled touches from reaching the sheet's React ancestors.
      <View onStartShouldSetResponder={() => true} style={tw`absolute`}>
        <FullWindowOverlay>
          <View collapsable={false} style={tw`flex-1`}>
            {children}
          </View>
        </FullWindowOverlay>
      </View>
    );
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onRequestClose}
    >
      <IsInModalContext value>{children}</IsInModalContext>
    </Modal>
  );
}
