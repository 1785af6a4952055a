import type { Page } from '@playwright/test';

export const THREE_EVENTS = 'Swim lesson Sep 14 at 4 pm\nBook club Sep 15 at 7 pm\nPiano recital Sep 18 at 2 pm';

export const CORRUPT_IMAGE = { name: 'corrupt.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('not an image') };

/** Renders `html` to a file for the image picker. `omitBackground` makes the page transparent. */
export async function renderImage(page: Page, html: string, { omitBackground = false } = {}) {
  const renderPage = await page.context().newPage();
  await renderPage.setViewportSize({ width: 1100, height: 600 });
  await renderPage.setContent(
    `<style>body { margin: 40px; font: 28px Arial, sans-serif } td { padding: 16px 28px; border: 1px solid #bbb }</style>${html}`,
  );
  const buffer = await renderPage.screenshot({ fullPage: true, omitBackground });
  await renderPage.close();
  return { name: 'image.png', mimeType: 'image/png', buffer };
}

export function renderTable(page: Page, heading: string, rows: string[][]) {
  const rowsHtml = rows.map((cells) => `<tr><td>${cells.join('<td>')}`).join('');
  return renderImage(
    page,
    `<h1>${heading}</h1><table style="border-collapse: collapse; font: inherit">${rowsHtml}</table>`,
  );
}

export function renderRoster(page: Page) {
  return renderTable(page, 'Staff Roster', [
    ['Name', 'Mon Sep 6', 'Tue Sep 7', 'Wed Sep 8'],
    ['Maya', '9am-5pm', 'Off', '9am-5pm'],
    ['Jonas', '1pm-9pm', '1pm-9pm', '1pm-9pm'],
    ['Ruth', 'Off', '9am-5pm', 'Off'],
  ]);
}
