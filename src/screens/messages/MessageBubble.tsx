import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/text/AppText';
import { useTheme } from '../../themes/ThemeProvider';

interface MessageBubbleProps {
  body: string;
  isOutgoing: boolean;
  /** The lines under the bubble. */
  children: ReactNode;
}

export function MessageBubble({
  body,
  isOutgoing,
  children,
}: MessageBubbleProps) {
  const { tw } = useTheme();
  return (
    <View
      style={tw.style('gap-1 pt-2.5', isOutgoing ? 'items-end' : 'items-start')}
    >
      <View
        style={tw.style(
          'max-w-[82%] rounded-card px-3.5 py-2.5',
          isOutgoing ? 'rounded-br-md bg-primary' : 'rounded-bl-md bg-input',
        )}
      >
        <AppText selectable color={isOutgoing ? 'onPrimary' : 'text'}>
          {body}
        </AppText>
      </View>
      {children}
    </View>
  );
}
