import { readFileSync } from 'node:fs';
import path from 'node:path';

import { launchChromium } from './browser/chromium';

interface IconVariant {
  pixelSize: number;
  /** Width of the logo as a percentage of the image's. */
  logoPercentage: number;
  pageColor: string;
  viewfinderColor?: string;
  backgroundColor?: string;
}

const ASSET_DIRECTORY = path.join(__dirname, '../assets');
const LAUNCHER_COLORS = { pageColor: '#FFFFFF', viewfinderColor: '#6FD6C2' };

/** Android masks launcher and splash icons with a circle of about 60% of their width. */
const ICON_VARIANTS: Record<string, IconVariant> = {
  icon: { pixelSize: 1024, logoPercentage: 68, ...LAUNCHER_COLORS, backgroundColor: '#0B6B5D' },
  'icon-dark': { pixelSize: 1024, logoPercentage: 68, ...LAUNCHER_COLORS },
  'adaptive-icon': { pixelSize: 1024, logoPercentage: 44, ...LAUNCHER_COLORS },
  'monochrome-icon': { pixelSize: 1024, logoPercentage: 44, pageColor: '#FFFFFF' },
  'notification-icon': { pixelSize: 96, logoPercentage: 92, pageColor: '#FFFFFF' },
  splash: { pixelSize: 1024, logoPercentage: 64, pageColor: '#0B6B5D' },
  'splash-dark': { pixelSize: 1024, logoPercentage: 64, pageColor: '#6FD6C2' },
};

function buildIconDocument({ logoPercentage, pageColor, viewfinderColor, backgroundColor }: IconVariant): string {
  return `<!doctype html>
    <style>
      body { display: grid; place-items: center; height: 100vh; margin: 0; background: ${backgroundColor ?? 'none'}; }
      svg { width: ${logoPercentage}vw; color: ${pageColor}; --viewfinder-color: ${viewfinderColor ?? pageColor}; }
    </style>
    ${readFileSync(path.join(ASSET_DIRECTORY, 'logo.svg'), 'utf8')}`;
}

/** Renders every PNG in assets/ from logo.svg. */
async function renderIcons(): Promise<void> {
  const browser = await launchChromium();
  for (const [name, variant] of Object.entries(ICON_VARIANTS)) {
    const page = await browser.newPage({ viewport: { width: variant.pixelSize, height: variant.pixelSize } });
    await page.setContent(buildIconDocument(variant));
    await page.screenshot({ path: path.join(ASSET_DIRECTORY, `${name}.png`), omitBackground: true });
  }
  await browser.close();
}

void renderIcons();
