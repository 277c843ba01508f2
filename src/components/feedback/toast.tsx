import { AccessibilityInfo } from 'react-native';
import type FlashMessage from 'react-native-flash-message';
import { getErrorMessage } from '../../i18n/error-messages';
import { ToastView, type ToastOptions } from './ToastView';

const SHORT_DURATION_MS = 2500;
const LONG_DURATION_MS = 5000;

// A modal covers the root host, so each sheet adds a host and the last one shows the toast.
let hosts: FlashMessage[] = [];
let currentToast:
  { message: string; options: ToastOptions; expiresAt: number } | undefined;

function displayCurrentToast(): void {
  if (!currentToast || currentToast.expiresAt <= Date.now()) {
    return;
  }
  const { message, options, expiresAt } = currentToast;
  hosts.at(-1)?.showMessage({
    message,
    duration: Math.max(expiresAt - Date.now(), 1),
    renderCustomContent: () => (
      <ToastView message={message} onDismiss={hideToast} {...options} />
    ),
  });
}

export function showToast(message: string, options: ToastOptions = {}): void {
  const durationMs =
    options.isError || options.action ? LONG_DURATION_MS : SHORT_DURATION_MS;
  currentToast = { message, options, expiresAt: Date.now() + durationMs };
  displayCurrentToast();
  AccessibilityInfo.announceForAccessibility(message);
}

export function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(error), { isError: true });
}

export function hideToast(): void {
  if (currentToast) {
    currentToast = undefined;
    hosts.at(-1)?.hideMessage();
  }
}

/** Makes host the top host. Returns a function that removes it and moves its toast down. */
export function registerToastHost(host: FlashMessage): () => void {
  hideToast();
  hosts.push(host);
  return () => {
    hosts = hosts.filter(otherHost => otherHost !== host);
    displayCurrentToast();
  };
}
