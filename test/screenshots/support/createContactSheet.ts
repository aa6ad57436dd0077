import type { Browser } from '@playwright/test';

import type { Variant } from './variants';

export interface Capture {
  variant: Variant;
  image: Buffer;
}

const STYLE = `
  body { margin: 0; }
  main { display: inline-flex; align-items: start; gap: 12px; padding: 12px; background: #777; }
  figure { margin: 0; color: white; font: 14px sans-serif; }
  .phone { position: relative; margin-top: 4px; }
  .phone > * { display: block; width: 100%; }
  .inset { position: absolute; background: #8883; }
  .keyboard { background: #aab; }
`;

function renderCapture({ variant, image }: Capture, isKeyboardOpen: boolean) {
  const { name, viewport, insets, keyboardHeight } = variant;
  const bottomOverlay = isKeyboardOpen
    ? `<div class="keyboard" style="height: ${keyboardHeight}px"></div>`
    : `<div class="inset" style="bottom: 0; height: ${insets.bottom}px"></div>`;
  return `<figure>${name}
    <div class="phone" style="width: ${viewport.width}px">
      <img src="data:image/png;base64,${image.toString('base64')}">
      <div class="inset" style="top: 0; height: ${insets.top}px"></div>
      ${bottomOverlay}
    </div>
  </figure>`;
}

/** Returns one PNG of `captures` side by side, with the safe-area insets and keyboard shaded. */
export async function createContactSheet(
  browser: Browser,
  captures: Capture[],
  isKeyboardOpen: boolean
) {
  const page = await browser.newPage({ deviceScaleFactor: 1, isMobile: false });
  const figures = captures.map(capture => renderCapture(capture, isKeyboardOpen));
  await page.setContent(`<style>${STYLE}</style><main>${figures.join('')}</main>`);
  const sheet = await page.locator('main').screenshot();
  await page.close();
  return sheet;
}
