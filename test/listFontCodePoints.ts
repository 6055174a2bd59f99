import { readFileSync } from 'node:fs';
import path from 'node:path';

const QURAN_FONT_PATH = path.resolve(
  __dirname,
  '../node_modules/@expo-google-fonts/amiri-quran/400Regular/AmiriQuran_400Regular.ttf',
);

function findCmapOffset(font: Buffer): number {
  for (let tableIndex = 0; tableIndex < font.readUInt16BE(4); tableIndex += 1) {
    const recordOffset = 12 + tableIndex * 16;
    const tag = font.toString('ascii', recordOffset, recordOffset + 4);
    if (tag === 'cmap') return font.readUInt32BE(recordOffset + 8);
  }
  throw new Error('font has no cmap table');
}

/** Format 4 maps the Basic Multilingual Plane. */
function findFormat4Offset(font: Buffer): number {
  const cmapOffset = findCmapOffset(font);
  for (let index = 0; index < font.readUInt16BE(cmapOffset + 2); index += 1) {
    const subtableOffset = cmapOffset + font.readUInt32BE(cmapOffset + 8 + index * 8);
    if (font.readUInt16BE(subtableOffset) === 4) return subtableOffset;
  }
  throw new Error('cmap table has no format 4 subtable');
}

/** Returns the code points that a TrueType font maps to a glyph: by default, Amiri Quran. */
export function listFontCodePoints(fontPath = QURAN_FONT_PATH): Set<number> {
  const font = readFileSync(fontPath);
  const subtableOffset = findFormat4Offset(font);
  const arrayByteCount = font.readUInt16BE(subtableOffset + 6);
  const codePoints = new Set<number>();

  // The subtable holds four parallel arrays, with two bytes of padding after the first.
  for (let segmentOffset = 0; segmentOffset < arrayByteCount; segmentOffset += 2) {
    const endPosition = subtableOffset + 14 + segmentOffset;
    const start = font.readUInt16BE(endPosition + 2 + arrayByteCount);
    const delta = font.readUInt16BE(endPosition + 2 + 2 * arrayByteCount);
    const rangePosition = endPosition + 2 + 3 * arrayByteCount;
    const rangeOffset = font.readUInt16BE(rangePosition);

    for (let codePoint = start; codePoint <= font.readUInt16BE(endPosition); codePoint += 1) {
      const baseGlyphId =
        rangeOffset === 0
          ? codePoint
          : font.readUInt16BE(rangePosition + rangeOffset + 2 * (codePoint - start));
      if (baseGlyphId !== 0 && (baseGlyphId + delta) % 0x10000 !== 0) codePoints.add(codePoint);
    }
  }
  return codePoints;
}
