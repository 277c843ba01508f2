import FlashMessage, {
  type MessageComponentProps,
} from 'react-native-flash-message';
import Animated, { FadeIn } from 'react-native-reanimated';
import { ANIMATION_DURATION_MS } from '../../themes/metrics';
import { registerToastHost } from './toast';

function ToastContent({ message, renderCustomContent }: MessageComponentProps) {
  return (
    <Animated.View
      key={message.message}
      entering={FadeIn.duration(ANIMATION_DURATION_MS)}
    >
      {renderCustomContent?.({ message: message.message })}
    </Animated.View>
  );
}

export function ToastHost() {
  // The library's own hide animation ends by removing a toast that was shown in the meantime.
  return (
    <FlashMessage
      ref={registerToastHost}
      position="top"
      animated={false}
      hideOnPress={false}
      canRegisterAsDefault={false}
      MessageComponent={ToastContent}
    />
  );
}
