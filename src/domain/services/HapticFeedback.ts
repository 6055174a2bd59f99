/** `light` confirms a small step, `medium` a pick-up, and `success` a reached target. */
export type HapticStyle = 'light' | 'medium' | 'success';

export interface HapticFeedback {
  pulse(style: HapticStyle): void;
}
