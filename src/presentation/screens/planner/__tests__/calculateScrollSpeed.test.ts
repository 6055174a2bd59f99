import { calculateScrollSpeed } from '../drag/calculateScrollSpeed';

const VIEWPORT_HEIGHT = 600;

test.each([
  ['in the middle', 300, 50, 0],
  ['at the top edge', 300, -290, -1],
  ['at the bottom edge', 300, 290, 1],
  ['when it leaves the edge at which it was picked up', 590, -10, 0],
])('has the expected direction for a card %s', (_title, startY, offsetY, expectedSign) => {
  expect(Math.sign(calculateScrollSpeed(startY, offsetY, VIEWPORT_HEIGHT))).toBe(expectedSign);
});
