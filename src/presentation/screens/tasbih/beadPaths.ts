function createCirclePath(x: number, y: number, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${(x - radius).toFixed(2)} ${y.toFixed(2)}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0z`;
}

export interface BeadRingGeometry {
  centerX: number;
  centerY: number;
  ringRadius: number;
  beadCount: number;
}

/** Returns the path of the bead at `index`, counted clockwise from the top. */
export function createBeadPath(
  { centerX, centerY, ringRadius, beadCount }: BeadRingGeometry,
  index: number,
  beadRadius: number,
): string {
  const angle = (2 * Math.PI * index) / beadCount;
  return createCirclePath(
    centerX + ringRadius * Math.sin(angle),
    centerY - ringRadius * Math.cos(angle),
    beadRadius,
  );
}
