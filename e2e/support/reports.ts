import type { Page } from '@playwright/test';

import { expect, openTab } from './fixtures';

export const REPORT_TITLE = 'Glass washer is leaking';

export async function fillReport(page: Page) {
  await openTab(page, 'Report');
  await page.getByRole('radio', { name: 'Damage' }).click();
  await page.getByLabel('Title').fill(REPORT_TITLE);
}

/** Attaches one generated PNG of each size through the Gallery button. */
export async function attachPhotos(page: Page, sizes: [width: number, height: number][]) {
  const dataUris = await page.evaluate(
    (canvasSizes) =>
      canvasSizes.map(([width, height], index) => {
        const canvas = Object.assign(document.createElement('canvas'), { width, height });
        const context = canvas.getContext('2d')!;
        const gradient = context.createLinearGradient(0, 0, width, height);
        gradient.addColorStop(0, `hsl(${200 + 40 * index} 30% 65%)`);
        gradient.addColorStop(1, `hsl(${200 + 40 * index} 30% 20%)`);
        context.fillStyle = gradient;
        context.fillRect(0, 0, width, height);
        return canvas.toDataURL();
      }),
    sizes,
  );
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Gallery' }).click();
  await (
    await fileChooser
  ).setFiles(
    dataUris.map((uri, index) => ({
      name: `photo-${index}.png`,
      mimeType: 'image/png',
      buffer: Buffer.from(uri.split(',')[1] ?? '', 'base64'),
    })),
  );
  await expect(page.getByText(`Photos · ${sizes.length} of 4`)).toBeVisible();
}
