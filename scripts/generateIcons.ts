// Renders the app icons and splash images into assets/. Run with `npx tsx scripts/generateIcons.ts`.
import { chromium } from '@playwright/test';
import { join } from 'node:path';

import { findChromium } from './findChromium';

const OUTPUT_DIRECTORY = join(__dirname, '../assets');
const GREEN = '#24733A';
const LIGHT_GREEN = '#81C784';
const GOLD = '#F0C468';
/** `GOLD` is too pale on the light splash background. */
const DARK_GOLD = '#E8AE35';
const WHITE = '#FFFFFF';

/** All coordinates are on a canvas of 1024 × 1024. */
const ARCH_PATH =
  'M266 672V556C266 428 338 372 420 320C460 295 490 270 512 240C534 270 564 295 604 320C686 372 758 428 758 556V672';
/** Keeps the mark inside the circle, 66 of 108 dp wide, that every Android launcher mask shows. */
const ADAPTIVE_ICON_SCALE = 0.68;

interface MarkStyle {
  archColor: string;
  sunColor: string;
  scale: number;
  strokeWidth?: number;
  /** Android tints single-colour icons by their alpha, so those have no fill. */
  hasFill?: boolean;
}

/** A pointed arch over the sun, which stands between two prayer-time marks. */
function drawMark({ archColor, sunColor, scale, strokeWidth = 56, hasFill }: MarkStyle): string {
  const markRadius = strokeWidth * 0.68;
  return `
    <linearGradient id="arch" x2="0" y2="1">
      <stop stop-color="${archColor}" stop-opacity="0.2"/>
      <stop offset="1" stop-color="${archColor}" stop-opacity="0"/>
    </linearGradient>
    <g transform="translate(512 512) scale(${scale}) translate(-512 -516)">
      <path d="${ARCH_PATH}" fill="${hasFill ? 'url(#arch)' : 'none'}" stroke="${archColor}"
        stroke-width="${strokeWidth}" stroke-linecap="round"/>
      <circle cx="266" cy="${690 + strokeWidth * 1.6}" r="${markRadius}" fill="${archColor}"/>
      <circle cx="758" cy="${690 + strokeWidth * 1.6}" r="${markRadius}" fill="${archColor}"/>
      <circle cx="512" cy="574" r="116" fill="${sunColor}"/>
    </g>`;
}

function drawBackground(cornerRadius: number): string {
  return `
    <linearGradient id="background" x2="0" y2="1">
      <stop stop-color="#2D8746"/>
      <stop offset="1" stop-color="#1B5F2E"/>
    </linearGradient>
    <rect width="1024" height="1024" rx="${cornerRadius}" fill="url(#background)"/>`;
}

const ICON_STYLE: MarkStyle = { archColor: WHITE, sunColor: GOLD, scale: 1.06, hasFill: true };
const MONOCHROME_COLORS = { archColor: WHITE, sunColor: WHITE };

const IMAGES = [
  { name: 'icon', sizePx: 1024, content: drawBackground(0) + drawMark(ICON_STYLE) },
  { name: 'logo', sizePx: 288, content: drawBackground(230) + drawMark(ICON_STYLE) },
  {
    name: 'adaptive-icon-foreground',
    sizePx: 1024,
    content: drawMark({ ...ICON_STYLE, scale: ADAPTIVE_ICON_SCALE }),
  },
  {
    name: 'adaptive-icon-monochrome',
    sizePx: 1024,
    content: drawMark({ ...MONOCHROME_COLORS, scale: ADAPTIVE_ICON_SCALE }),
  },
  {
    name: 'notification-icon',
    sizePx: 96,
    content: drawMark({ ...MONOCHROME_COLORS, scale: 1.3, strokeWidth: 70 }),
  },
  {
    name: 'splash-light',
    sizePx: 1024,
    content: drawMark({ ...ICON_STYLE, archColor: GREEN, sunColor: DARK_GOLD }),
  },
  {
    name: 'splash-dark',
    sizePx: 1024,
    content: drawMark({ ...ICON_STYLE, archColor: LIGHT_GREEN }),
  },
];

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage();
    for (const { name, sizePx, content } of IMAGES) {
      await page.setViewportSize({ width: sizePx, height: sizePx });
      await page.setContent(
        `<body style="margin:0"><svg viewBox="0 0 1024 1024" style="display:block">${content}</svg>`,
      );
      await page.screenshot({ path: join(OUTPUT_DIRECTORY, `${name}.png`), omitBackground: true });
    }
  } finally {
    await browser.close();
  }
}

void generateIcons();
