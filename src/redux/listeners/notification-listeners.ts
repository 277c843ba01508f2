import type { StartListening } from '../types';

export function registerNotificationListeners(
  _startListening: StartListening,
): void {}
