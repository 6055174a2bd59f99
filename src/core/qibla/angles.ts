/** Returns the equivalent angle in [0, 360). */
export function normalizeDegrees(degrees: number): number {
  return ((degrees % 360) + 360) % 360;
}

/** Returns the smallest rotation between two directions, in [-180, 180). Positive is clockwise. */
export function calculateTurnDegrees(fromDegrees: number, toDegrees: number): number {
  return normalizeDegrees(toDegrees - fromDegrees + 180) - 180;
}

/** Rounds to whole degrees in 0..359. */
export function roundBearing(degrees: number): number {
  return normalizeDegrees(Math.round(degrees));
}
