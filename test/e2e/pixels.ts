import type { Page, PageScreenshotOptions } from '@playwright/test';

/** Allows for antialiasing, which touches almost every pixel of a small marker. */
const CHANNEL_TOLERANCE = 24;

/** Returns the red, green and blue value of each pixel in clip. */
export async function readPixels(page: Page, clip: PageScreenshotOptions['clip']): Promise<number[][]> {
  const png = await page.screenshot({ clip, caret: 'initial' });
  // The bytes are passed as JSON, because Playwright serialises long arrays slowly.
  const rgbaJson = await page.evaluate(
    async (pngJson) => {
      const image = await createImageBitmap(new Blob([new Uint8Array(JSON.parse(pngJson))]));
      const context = new OffscreenCanvas(image.width, image.height).getContext('2d')!;
      context.drawImage(image, 0, 0);
      return JSON.stringify([...context.getImageData(0, 0, image.width, image.height).data]);
    },
    JSON.stringify([...png]),
  );
  const rgba: number[] = JSON.parse(rgbaJson);
  return Array.from({ length: rgba.length / 4 }, (_, index) => rgba.slice(index * 4, index * 4 + 3));
}

/** color has the form #RRGGBB. */
export function countPixelsOfColor(pixels: number[][], color: string): number {
  const channels = Buffer.from(color.slice(1), 'hex');
  return pixels.filter((pixel) =>
    pixel.every((value, index) => Math.abs(value - channels[index]) <= CHANNEL_TOLERANCE),
  ).length;
}
