declare module 'magvar' {
  /** Decimal years. */
  export const MODEL_EPOCH: number;
  export const MODEL_VALID_UNTIL: number;

  /** `declination` is in degrees, positive east. `f` is the total intensity in nanoteslas. */
  export function calculateMagneticField(
    decimalYear: number,
    latitude: number,
    longitude: number,
  ): { declination: number; f: number };
}
