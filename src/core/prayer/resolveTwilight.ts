import type { HighLatitudeRule } from '../settings/settingsSchema';

export interface ResolvedTime {
  instantMs: number;
  isEstimated: boolean;
}

/** Describes the morning twilight for Fajr, or the evening twilight for Isha. */
export interface Twilight {
  angle: number;
  /** The crossing of `angle`, or null if the sun does not reach it. */
  crossingMs: number | null;
  /** The crossing of `angle` at the substitute latitude, or null if none applies. */
  substituteCrossingMs: number | null;
  /** Sunrise or sunset. */
  horizonMs: number;
  /** The solar midnight next to `horizonMs`. */
  midnightMs: number;
}

function getNightFraction(rule: HighLatitudeRule, angle: number): number {
  switch (rule) {
    case 'WHEN_UNREACHED':
    case 'SEVENTH_OF_NIGHT':
      return 1 / 7;
    case 'MIDDLE_OF_NIGHT':
      return 1 / 2;
    case 'TWILIGHT_ANGLE':
      return angle / 60;
  }
}

/** Applies the high-latitude `rule` and returns Fajr or Isha. */
export function resolveTwilight(twilight: Twilight, rule: HighLatitudeRule): ResolvedTime {
  const { angle, crossingMs, substituteCrossingMs, horizonMs, midnightMs } = twilight;
  // Negative for Fajr, whose night lies before `horizonMs`.
  const signedNightMs = 2 * (midnightMs - horizonMs);
  const nightFraction = getNightFraction(rule, angle);
  const maxNightFraction = rule === 'WHEN_UNREACHED' ? Infinity : nightFraction;
  const isAllowed = (instantMs: number): boolean => {
    const fraction = (instantMs - horizonMs) / signedNightMs;
    return fraction > 0 && fraction <= maxNightFraction;
  };

  if (crossingMs !== null && isAllowed(crossingMs)) {
    return { instantMs: crossingMs, isEstimated: false };
  }
  if (substituteCrossingMs !== null && isAllowed(substituteCrossingMs)) {
    return { instantMs: substituteCrossingMs, isEstimated: true };
  }
  return { instantMs: horizonMs + nightFraction * signedNightMs, isEstimated: true };
}
