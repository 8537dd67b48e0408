import { button, expect, test } from './support/test.js';
import { tour } from './support/tour.js';

/** Does to the page what Chrome's translation does: each text node, now or later, gives way to a copy inside <font>. */
function translateAsChromeDoes() {
  function translate() {
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    const nodes = [];
    while (walker.nextNode()) nodes.push(walker.currentNode);
    for (const node of nodes.filter(({ parentElement }) => !parentElement.closest('font, script, style, textarea'))) {
      const font = document.createElement('font');
      font.appendChild(document.createElement('font')).textContent = node.data;
      node.replaceWith(font);
    }
  }
  addEventListener('DOMContentLoaded', () =>
    new MutationObserver(translate).observe(document.body, { childList: true, subtree: true }),
  );
}

test.beforeEach(({ page }) => page.addInitScript(translateAsChromeDoes));

test('on a translated page, search results follow each keystroke', async ({ page, sample }) => {
  await page.goto(`${sample.url}/search`);
  const field = page.getByRole('searchbox').or(page.getByRole('textbox'));
  for (const query of ['hea', 'heart', 'exerc', '心', 'hea']) {
    await field.fill(query);
    await expect(page.getByTestId('hit').first().locator('font font')).toHaveText(query, { ignoreCase: true });
  }
  await expect(page.locator('[translate=no], .notranslate')).toHaveCount(0);
});

test('on a translated page, the next talk replaces all of the last', async ({ page, sample }) => {
  const { talks, people } = await (await fetch(`${sample.url}/program/snapshot`)).json();
  await page.goto(`${sample.url}/talks/O1-1`);
  for (const id of ['O1-2', 'O1-3', 'O1-4']) {
    await button(page, 'Next talk').click();
    const speaker = people.find((person) => person.id === talks.find((talk) => talk.id === id).speakerIds[0]);
    await expect(page.getByRole('button', { name: /^Speaker/ })).toContainText(speaker.nameEn || speaker.nameJa);
  }
});

test('every screen works on a translated page @slow', async ({ page, startServer }) => {
  test.slow();
  await tour({ page, server: await startServer(), language: 'en', look: async () => {} });
});
