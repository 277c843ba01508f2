import type { Tone } from '../../themes/colors';

export const METRICS = [
  'visitCount',
  'absenceCount',
  'latePickupCount',
] as const;

export type Metric = (typeof METRICS)[number];

export const TONE_BY_METRIC: Record<Metric, Tone> = {
  visitCount: 'primary',
  absenceCount: 'accent',
  latePickupCount: 'danger',
};
