import { expect, type Locator, type Page } from '@playwright/test';

import { pickImage, type ImageFile } from './images';

function openChooser(page: Page, slotLabel: string): Promise<void> {
  return page.getByRole('button', { name: new RegExp(`^${slotLabel}:`) }).click();
}

export async function chooseFromPhotos(page: Page, slotLabel: string, file: ImageFile) {
  await openChooser(page, slotLabel);
  await pickImage(page, file, () =>
    page.getByRole('button', { name: 'Choose from Photos' }).click(),
  );
  await expect(page.getByRole('button', { name: `${slotLabel}: From Photos` })).toBeEnabled();
}

export async function chooseFromGallery(page: Page, slotLabel: string, title: string) {
  await openChooser(page, slotLabel);
  await page.getByRole('dialog').getByRole('button', { name: title }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** Returns the button that starts a grading or a comparison, such as "Grade · 5 left". */
export function getSubmitButton(page: Page): Locator {
  return page.getByRole('button', { name: /^(Grade|Compare) · \d+ left$/ });
}

export function getSharedImage(page: Page): Locator {
  return page.getByRole('dialog', { name: 'Share sheet' }).getByRole('img');
}

export async function denyPhotoAccess(page: Page): Promise<void> {
  await page.evaluate(() => sessionStorage.setItem('thumbstamp.photoAccessDenied', 'true'));
}

/** Decodes `image` and returns its size and the number of pixels that are close to `color`. */
export function inspectImage(image: Locator, color: [number, number, number]) {
  return image.evaluate(async (element: HTMLImageElement, [red, green, blue]) => {
    const blob = await (await fetch(element.src)).blob();
    const bitmap = await createImageBitmap(blob);
    const { width, height } = bitmap;
    const context = new OffscreenCanvas(width, height).getContext('2d')!;
    context.drawImage(bitmap, 0, 0);
    const { data } = context.getImageData(0, 0, width, height);
    let pixelCount = 0;
    for (let offset = 0; offset < data.length; offset += 4) {
      const distance = Math.hypot(
        data[offset] - red,
        data[offset + 1] - green,
        data[offset + 2] - blue,
      );
      if (distance < 8) pixelCount += 1;
    }
    return { mimeType: blob.type, width, height, pixelCount };
  }, color);
}
