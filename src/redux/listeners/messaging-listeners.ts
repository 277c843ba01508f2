import type { StartListening } from '../types';

export function registerMessagingListeners(
  _startListening: StartListening,
): void {}
