import { CODE_REQUESTS_PER_HOUR, FAILURES_PER_HOUR } from '@congress/core/accounts/signIn.js';
import { readSettings } from '../config/settings.js';
import { openDatabase } from '../database/connection.js';
import { refusal, verify, wrongCode } from './support/accounts.js';
import { startLiveServer } from './support/liveServer.js';
import { startMailServer } from './support/mailServer.js';
import { range, tally } from './support/programs.js';

let smtp;
let server;
let db;
const request = (body, headers) => server.call('POST', '/auth/otp/request', { body, headers });

beforeAll(async () => {
  smtp = await startMailServer({ maxClients: 3 });
  const env = { SMTP_URL: smtp.url, MAIL_FROM: '事務局 <office@example.org>', LOG_LEVEL: 'debug', TRUST_PROXY: '1' };
  server = await startLiveServer({ env });
  db = await openDatabase(readSettings(server.env));
});
afterEach(() => (smtp.refusing = false));
afterAll(() => Promise.all([db.destroy(), server.stop(), smtp.stop()]));

describe('mail over SMTP', () => {
  test.each([
    [{ language: 'ja' }, {}, '学会アプリのサインインコード'],
    [{ language: 'en' }, { 'accept-language': 'ja' }, 'Your sign-in code for the congress app'],
    [{}, { 'accept-language': 'en-US,ja' }, 'Your sign-in code for the congress app'],
    [{}, {}, '学会アプリのサインインコード'],
  ])("it is in the user's language: %j %j", async (body, headers, subject) => {
    await request({ email: 'language@example.org', ...body }, headers);
    expect(smtp.mails.at(-1)).toMatchObject({
      subject,
      from: { value: [{ name: '事務局', address: 'office@example.org' }] },
    });
  });

  test.each(["o'brien+{x}&=?@example.org", 'old..style.@example.org'])('%s is one recipient', async (email) => {
    expect((await request({ email })).status).toBe(200);
    const { recipients, to } = smtp.mails.at(-1);
    expect(recipients.map((address) => address.replaceAll('"', ''))).toEqual([email]);
    expect(to.value).toHaveLength(1);
  });

  test('neither a code nor a token shows in a reply, the log or the database', async () => {
    const email = 'secret@example.org';
    const reply = await request({ email });
    const code = smtp.codeFor(email);
    const codes = await db.selectFrom('signInCodes').selectAll().execute();
    const { token } = (await verify(server, email, code)).body;
    const tokens = await db.selectFrom('signInTokens').selectAll().execute();
    const visible = JSON.stringify([reply, codes, tokens]) + server.logs();
    expect(visible).not.toMatch(new RegExp(`\\b${code}\\b`));
    expect(visible).not.toContain(token);
  });

  test('a passing failure is told as one, uses up no request, and logs nothing of the message', async () => {
    const body = { email: 'unlucky@example.org', language: 'en' };
    smtp.refusing = true;
    for (let i = 0; i < CODE_REQUESTS_PER_HOUR; i++)
      expect(await request(body)).toMatchObject(refusal(503, 'mail_unavailable'));
    expect(server.logs()).toContain('mail failed');
    expect(server.logs()).not.toContain('Enter this code');
    smtp.refusing = false;
    expect((await request(body)).status).toBe(200);
  });

  test('a failed resend leaves the delivered code valid', async () => {
    const email = 'resend@example.org';
    await request({ email });
    smtp.refusing = true;
    await request({ email });
    expect((await verify(server, email, smtp.codeFor(email))).status).toBe(200);
  });

  test('a crowd gets its mail from a server that allows three connections', async () => {
    const replies = await Promise.all(range(30).map((i) => request({ email: `crowd${i}@example.org` })));
    expect(tally(replies)).toEqual({ ok: 30 });
  });

  test('a client stuck on an address that the server refuses is stopped by itself', async () => {
    const replies = [];
    while (replies.length < CODE_REQUESTS_PER_HOUR + 5) replies.push(await request({ email: 'unknown@example.org' }));
    expect(tally(replies)).toEqual({ mail_failed: CODE_REQUESTS_PER_HOUR, too_many_requests: 5 });
    expect((await request({ email: 'neighbour@example.org' })).status).toBe(200);
  });
});

describe('congress account', () => {
  const account = (...args) => server.congress(['account', ...args]);

  test('roles are added, listed and removed while the server runs', async () => {
    await account('add', 'Booth@example.org', '--role', 'exhibitor', '--booth', 'Acme\n"Medical"');
    expect((await account('list')).stdout).toBe('booth@example.org\texhibitor\t"Acme\\n\\"Medical\\""\n');
    const { body } = await verify(server, 'booth@example.org', (await account('code', 'booth@example.org')).stdout);
    expect(body.role).toBe('exhibitor');
    expect((await account('remove', 'booth@example.org')).code).toBe(0);
    expect((await server.call('GET', '/account', { token: body.token })).body.role).toBe('attendee');
  });

  test.each([
    [['add', 'a@example.org', '--role', 'exhibitor'], /needs --booth/],
    [['add', 'a@example.org', '--role', 'admin'], /staff, exhibitor/],
    [['add', 'not-an-email', '--role', 'staff'], /not an email address/],
    [['remove', 'nobody@example.org'], /neither staff nor an exhibitor/],
  ])('%j fails', async (args, message) => {
    expect(await account(...args)).toMatchObject({ code: 1, stderr: expect.stringMatching(message) });
  });

  test('a printed code gets a capped email in, and a mailed one does not void it', async () => {
    const email = 'capped@example.org';
    for (const failures of range(FAILURES_PER_HOUR)) {
      if (failures % 5 === 0) await request({ email });
      await verify(server, email, wrongCode(smtp.codeFor(email)));
    }
    expect((await request({ email })).status).toBe(429);
    const { stdout } = await account('code', email);
    await request({ email });
    expect((await verify(server, email, stdout)).status).toBe(200);
  });
});
