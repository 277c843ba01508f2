import type { StartListening } from '../types';

export function registerAttendanceListeners(
  _startListening: StartListening,
): void {}
