import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { AppText } from './AppText';

interface ErrorTextProps {
  message: string | undefined;
  isCentered?: boolean;
}

/** Shows and announces message. Renders nothing without one. */
export function ErrorText({ message, isCentered }: ErrorTextProps) {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);

  return message ? (
    <AppText
      role="alert"
      variant="caption"
      weight="semibold"
      color="dangerText"
      isCentered={isCentered}
    >
      {message}
    </AppText>
  ) : null;
}
