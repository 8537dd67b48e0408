// As much of the W3C WebDriver protocol as it takes to use WebKitGTK, which Playwright cannot drive.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { expect } from '@playwright/test';
import { freePort } from '../../scripts/shell.js';

const ELEMENT = 'element-6066-11e4-a52e-4f735466cecf';
const PATIENCE = { timeout: 30_000, intervals: [100, 250] };

async function send(url, method, body) {
  const reply = await fetch(url, { method, body: body && JSON.stringify(body) });
  const { value } = await reply.json();
  if (!reply.ok) throw new Error(`${value.error}: ${value.message}`);
  return value;
}

/** Runs the driver on a display of its own. The browser keeps its files under `home`. */
function startDriver(port, home) {
  const folders = Object.fromEntries(['DATA', 'CACHE', 'CONFIG'].map((name) => [`XDG_${name}_HOME`, join(home, name)]));
  const display = ['--auto-servernum', `--auth-file=${home}.xauth`];
  const driver = spawn('xvfb-run', [...display, 'WebKitWebDriver', '--host=127.0.0.1', `--port=${port}`], {
    // A process group, so that the display, the driver and the browser end together.
    detached: true,
    stdio: 'ignore',
    env: { ...process.env, ...folders, LANGUAGE: 'en_US', LC_ALL: 'C.UTF-8', TZ: 'America/Los_Angeles' },
  });
  const closed = once(driver, 'close');
  return () => process.kill(-driver.pid) && closed;
}

function pageOf(session) {
  const post = (path, body = {}) => send(session + path, 'POST', body);
  const find = async (xpath) => {
    const uncovered = `(${xpath})[not(ancestor-or-self::*[@aria-hidden="true"])]`;
    return `/element/${(await post('/element', { using: 'xpath', value: uncovered }))[ELEMENT]}`;
  };
  // WebDriver waits for nothing, so each step is tried until the page is ready for it.
  const onElement = (xpath, act) => expect(async () => act(await find(xpath)), xpath).toPass(PATIENCE);
  return {
    goto: (url) => post('/url', { url }),
    resize: ({ width, height }) => post('/window/rect', { width, height }),
    reload: () => post('/refresh'),
    evaluate: (run) => post('/execute/sync', { script: `return (${run})()`, args: [] }),
    click: (xpath) => onElement(xpath, (element) => post(`${element}/click`)),
    type: (xpath, text) => onElement(xpath, (element) => post(`${element}/value`, { text })),
    see: (xpath) =>
      onElement(xpath, async (element) => expect(await send(`${session}${element}/displayed`)).toBe(true)),
    screenshot: async () => Buffer.from(await send(`${session}/screenshot`), 'base64'),
  };
}

/** Gives `provide` a page in a new WebKit, whose steps take XPath expressions. */
export async function withWebKit(home, provide) {
  const port = await freePort();
  const address = `http://127.0.0.1:${port}`;
  const stop = startDriver(port, home);
  try {
    await expect(() => send(`${address}/status`), 'WebKitWebDriver starts').toPass(PATIENCE);
    const { sessionId } = await send(`${address}/session`, 'POST', { capabilities: {} });
    await provide(pageOf(`${address}/session/${sessionId}`));
  } finally {
    await stop();
  }
}
