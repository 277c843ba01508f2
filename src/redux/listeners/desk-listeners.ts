import type { StartListening } from '../types';

export function registerDeskListeners(_startListening: StartListening): void {}
