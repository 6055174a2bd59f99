/** Reanimated skips timing animations when the system asks for reduced motion. */
export const MOTION_DURATION_MS = 180;
