// Renders the icons and the splash image into assets/. Run: npx tsx scripts/render-icons.ts
import { chromium } from '@playwright/test';
import { findChromium } from '../dev/find-chromium';
import { darkTheme } from '../src/ui/theme';

interface IconFile {
  name: string;
  sizePx: number;
  /** Android masks an adaptive icon down to its central two thirds. */
  markScale: number;
  color: string;
  hasBackground: boolean;
}

const ICON_FILES: IconFile[] = [
  { name: 'icon', sizePx: 1024, markScale: 0.82, color: darkTheme.accent, hasBackground: true },
  { name: 'adaptive-icon', sizePx: 1024, markScale: 0.52, color: darkTheme.accent, hasBackground: false },
  { name: 'splash-icon', sizePx: 512, markScale: 0.8, color: darkTheme.accent, hasBackground: false },
  { name: 'notification-icon', sizePx: 96, markScale: 1, color: '#FFFFFF', hasBackground: false },
];

function drawIcon({ markScale, color, hasBackground }: IconFile): string {
  const background = `<radialGradient id="glow" cy="0.3" r="0.8"><stop stop-color="${darkTheme.shoreBand}"/><stop offset="1" stop-color="${darkTheme.background}"/></radialGradient>
    <rect x="-50" y="-50" width="100" height="100" fill="url(#glow)"/>`;
  return `<svg viewBox="-50 -50 100 100" style="position:fixed;inset:0">${hasBackground ? background : ''}
    <g transform="scale(${markScale})" fill="none" stroke="${color}" stroke-linecap="round" stroke-linejoin="round">
      <path d="M-36-30Q-14 0 0 36Q14 0 36-30" stroke-width="9"/>
      <path d="M-7-6Q0-1 7-6" stroke-width="5" opacity="0.75"/>
      <path d="M-17-25Q0-14 17-25" stroke-width="5" opacity="0.5"/>
    </g></svg>`;
}

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  for (const file of ICON_FILES) {
    const page = await browser.newPage({ viewport: { width: file.sizePx, height: file.sizePx } });
    await page.setContent(drawIcon(file));
    await page.screenshot({ path: `assets/${file.name}.png`, omitBackground: !file.hasBackground });
  }
  await browser.close();
}

void renderIcons();
