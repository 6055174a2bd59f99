const EDGE_HEIGHT = 72;
/** In points per millisecond. */
const MAX_SCROLL_SPEED = 0.7;

/**
 * Returns the signed auto-scroll speed for a card that was picked up at `startY` in the viewport
 * and has moved by `offsetY`. A card picked up near an edge scrolls only as it moves toward it.
 */
export function calculateScrollSpeed(
  startY: number,
  offsetY: number,
  viewportHeight: number,
): number {
  'worklet';
  const y = startY + offsetY;
  const topDepth = Math.max(0, Math.min(EDGE_HEIGHT - y, -offsetY, EDGE_HEIGHT));
  const bottomDepth = Math.max(0, Math.min(y - viewportHeight + EDGE_HEIGHT, offsetY, EDGE_HEIGHT));
  return ((bottomDepth - topDepth) / EDGE_HEIGHT) * MAX_SCROLL_SPEED;
}
