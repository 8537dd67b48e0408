import AxeBuilder from '@axe-core/playwright';
import { PHONE } from '../support/browser.js';
import { findClipped } from '../support/clipping.js';
import { expect, test } from '../support/test.js';
import { tour } from '../support/tour.js';

async function findFaint(page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ runOnly: ['color-contrast'], resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ nodes }) => nodes.map((node) => `${node.html.slice(0, 200)} ${node.any[0]?.message}`));
}

// Each screen is left in test-results/ as a picture, to hold the two builds side by side.
for (const [language, colorScheme, viewport] of [
  ['ja', 'dark', PHONE],
  ['en', 'light', { width: 320, height: 568 }],
]) {
  test.describe(() => {
    test.use({ locale: language, colorScheme, viewport });

    test(`every screen is whole and legible: ${language} ${colorScheme}`, async ({ page, startServer }, info) => {
      test.setTimeout(600_000);
      const look = (name) =>
        test.step(name, async () => {
          await expect.poll(() => findClipped(page)).toEqual([]);
          await expect.poll(() => findFaint(page)).toEqual([]);
          await page.screenshot({ path: info.outputPath(`${name}.png`) });
        });
      await tour({ page, server: await startServer(), language, look });
    });
  });
}
