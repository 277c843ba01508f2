import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../themes/ThemeProvider';
import { InlineButton, type InlineAction } from '../buttons/InlineButton';
import { Icon } from '../images/Icon';
import { AppText } from '../text/AppText';

export interface ToastOptions {
  isError?: boolean;
  action?: InlineAction;
}

interface ToastViewProps extends ToastOptions {
  message: string;
  onDismiss: () => void;
}

export function ToastView({
  message,
  isError,
  action,
  onDismiss,
}: ToastViewProps) {
  const { tw } = useTheme();
  const insets = useSafeAreaInsets();

  function handleActionPress() {
    onDismiss();
    action?.onPress();
  }

  return (
    <View
      style={[
        tw`w-full max-w-content self-center px-4 pt-1.5`,
        { marginTop: insets.top },
      ]}
    >
      <View
        role="alert"
        style={tw.style(
          'flex-row items-center gap-3 rounded-panel px-4',
          isError ? 'bg-dangerText' : 'bg-text',
        )}
      >
        <Pressable
          onPress={onDismiss}
          style={tw`min-h-14 flex-1 flex-row items-center gap-2.5 py-2`}
        >
          <Icon icon={isError ? CircleAlert : CircleCheck} color="background" />
          <AppText color="background" style={tw`flex-1`}>
            {message}
          </AppText>
        </Pressable>
        {action && (
          <InlineButton
            label={action.label}
            color="background"
            onPress={handleActionPress}
          />
        )}
      </View>
    </View>
  );
}
