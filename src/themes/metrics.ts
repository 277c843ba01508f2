export const TABLET_MIN_WIDTH = 768;
export const NARROW_MAX_WIDTH = 350;
export const ANIMATION_DURATION_MS = 200;
