import { writeFile } from 'node:fs/promises';
import { PHONE } from '../support/browser.js';
import { findClipped } from '../support/clipping.js';
import { expect, test as base } from '../support/test.js';
import { withWebKit } from './webDriver.js';

const test = base.extend({
  webKit: ({}, provide, info) =>
    withWebKit(info.outputPath('home'), async (page) => {
      await page.resize(PHONE);
      await provide(page);
    }),
});

const text = (words) => `//*[text()[contains(., "${words}")]]`;
const control = (role, label) => `//*[@role="${role}"][@aria-label="${label}"]`;
const field = (label) => `//*[self::input or self::textarea][@aria-label="${label}"]`;
const BLOCK = '//*[starts-with(@data-testid, "block-")]';
const RESULT = '//*[@data-testid="result-talk"]';
const NOTE = 'Ask about the ramp protocol';

test('in WebKit, what a first visit unlocks, stars and notes is there with the server stopped', async ({
  webKit: page,
  startServer,
}) => {
  test.slow();
  const server = await startServer();
  const { abstracts } = (await server.call('POST', '/unlock', { body: { password: 'Heart2027' } })).body;
  const { bodyJa, bodyEn } = abstracts.find(({ talkId }) => talkId === 'SY1-1');
  const phrase = (bodyEn || bodyJa).match(/[^<>"：:【】\n]{20}/)[0];

  async function look(name) {
    await expect.poll(() => findClipped(page), name).toEqual([]);
    await writeFile(test.info().outputPath(`${name}.png`), await page.screenshot());
  }

  await test.step('first visit', async () => {
    await page.goto(server.url);
    await page.see(BLOCK);
    await look('timeline');
    await page.click(control('tab', 'More'));
    await page.see(text('Ready offline'));
  });

  await test.step('search', async () => {
    await page.click(control('tab', 'Search'));
    await page.type('//input', 'sy1-1');
    await page.see(RESULT);
    await look('search');
    await page.click(RESULT);
  });

  await test.step('unlock', async () => {
    await page.click(control('button', 'Enter password'));
    await page.type(field('Password'), 'Heart2027');
    await look('unlock sheet');
    await page.click(control('button', 'Unlock'));
    await page.see(text('Abstracts unlocked'));
    await page.see(text(phrase));
  });

  await test.step('note and star', async () => {
    await page.click(control('button', 'Add note'));
    await page.type(field('Note text'), NOTE);
    await page.see(text('Saved'));
    await look('note');
    await page.click(control('button', 'Back'));
    await page.click(control('button', 'Favorite'));
    await page.see(text('In favorites'));
  });

  await test.step('reload with the server stopped', async () => {
    await server.kill('SIGKILL');
    await page.evaluate(() => (window.isOldPage = true));
    await page.reload();
    expect(await page.evaluate(() => window.isOldPage)).toBeNull();
    await page.see(text(phrase));
    await page.see(text(NOTE));
    await look('talk, offline');
    await page.click(control('tab', 'My Folder'));
    await page.see('//*[@data-testid="talk-SY1-1"]');
    await page.click(control('tab', 'Timeline'));
    await page.see(BLOCK);
  });
});
