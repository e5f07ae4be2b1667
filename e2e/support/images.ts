import type { Page } from '@playwright/test';

/** The shape that Playwright's file chooser accepts. */
export interface ImageFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

export const LOGO_SVG = `<svg width="400" height="400" viewBox="0 0 100 100">
  <circle cx="50" cy="50" r="48" fill="#14505F"/>
  <path d="M73 27 59 59 27 73 41 41Z" fill="#FFF1D0"/><circle cx="50" cy="50" r="5" fill="#14505F"/>
</svg>`;

export const THUMBNAIL_SVG = `<svg width="1280" height="720" viewBox="0 0 160 90">
  <rect width="160" height="90" fill="#14505F"/><circle cx="122" cy="34" r="14" fill="#FFF1D0"/>
  <path d="M0 90V72l30-14 26 12 40-26 30 20 34-14v40Z" fill="#08202E"/>
  <text x="10" y="44" fill="#FFB454" font-size="20" font-weight="900">DAY ONE</text>
</svg>`;

/** Renders `svg` to a PNG that keeps its transparency. */
export async function createPng(page: Page, svg = THUMBNAIL_SVG): Promise<ImageFile> {
  const dataUrl = await page.evaluate(
    async (source) => {
      const image = new Image();
      image.src = `data:image/svg+xml,${encodeURIComponent(source)}`;
      await image.decode();
      const canvas = document.createElement('canvas');
      canvas.width = image.width;
      canvas.height = image.height;
      canvas.getContext('2d')?.drawImage(image, 0, 0);
      return canvas.toDataURL();
    },
    svg.replace('<svg', '<svg xmlns="http://www.w3.org/2000/svg" font-family="sans-serif"'),
  );
  const buffer = Buffer.from(dataUrl.slice(dataUrl.indexOf(',') + 1), 'base64');
  return { name: 'image.png', mimeType: 'image/png', buffer };
}

/** Runs `openPicker` and chooses `file` in the photo library that it opens. */
export async function pickImage(page: Page, file: ImageFile, openPicker: () => Promise<void>) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), openPicker()]);
  await chooser.setFiles(file);
}
