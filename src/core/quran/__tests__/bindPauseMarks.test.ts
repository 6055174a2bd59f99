import { listFontCodePoints } from '../../../../test/listFontCodePoints';
import { bindPauseMarks } from '../bindPauseMarks';

it('replaces only the space before a pause mark', () => {
  expect(bindPauseMarks('لا ريب \u06db فيه')).toBe('لا ريب\u00a0\u06db فيه');
});

it('uses a space that Amiri Quran covers', () => {
  expect(listFontCodePoints().has(0xa0)).toBe(true);
});
