import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { test } from '@test/e2e/support/fixtures';

import { captureState, type ScreenState } from './captureState';
import { type Capture, createContactSheet } from './createContactSheet';
import { getSelectedVariants } from './variants';

const OUTPUT_DIRECTORY = process.env.SCREENSHOT_DIRECTORY ?? 'screenshots';

/**
 * Declares one Playwright test per state. Each writes `<name>/<variant>.png` for every selected
 * variant, and the contact sheet `<name>.png`.
 */
export function defineStates(states: ScreenState[]) {
  for (const state of states) {
    test(state.name, async ({ browser, previewOrigin }) => {
      const stateDirectory = path.join(OUTPUT_DIRECTORY, state.name);
      await mkdir(stateDirectory, { recursive: true });

      const captures: Capture[] = [];
      for (const variant of getSelectedVariants()) {
        const image = await test.step(variant.name, () =>
          captureState(browser, previewOrigin, state, variant)
        );
        await writeFile(path.join(stateDirectory, `${variant.name}.png`), image);
        captures.push({ variant, image });
      }

      const sheet = await createContactSheet(browser, captures, state.isKeyboardOpen ?? false);
      await writeFile(`${stateDirectory}.png`, sheet);
    });
  }
}
