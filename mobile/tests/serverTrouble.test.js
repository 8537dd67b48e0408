import { buildSnapshot } from '@congress/core/testing/snapshots.js';
import { fireEvent, screen } from '@testing-library/react-native';
import { createStandIn, launchApp, settle } from './support/app.js';

const snapshot = buildSnapshot();
const EMAIL = 'staff@example.org';
// Longer than the pause before a retry.
const RETRIED = { timeout: 20_000 };

const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
async function press(name) {
  fireEvent.press((await screen.findAllByText(name)).at(-1));
  await settle(0);
}

test('staff sign in past a mail outage and a crowd, and publish once although replies are lost', async () => {
  const server = createStandIn({ snapshot });
  const { handle } = server;
  let lostReplies = 0;
  server.handle = async (request) => {
    const reply = await handle(request);
    if (request.url.endsWith('/bump') && lostReplies-- > 0) throw new Error('Network Error');
    return reply;
  };
  server.grantRole(EMAIL, { role: 'staff' });
  await launchApp({ snapshot, server, path: 'more/settings' });
  await press('Staff and exhibitor sign-in');
  await type('Email address', EMAIL);

  server.refuse({ path: '/auth/otp/request', times: 1, status: 503, code: 'mail_unavailable' });
  await press('Send code');
  expect(screen.getByText(/^Mail cannot be sent just now/)).toBeTruthy();

  server.refuse({ path: '/auth/otp/request', times: 1, status: 429, code: 'busy' });
  await press('Send code');
  expect(screen.getByText(/^Many people are signing in/)).toBeTruthy();
  fireEvent.changeText(await screen.findByLabelText('6-digit code', {}, RETRIED), server.mailedCode(EMAIL));
  expect(server.requests.at(-1).headers['x-install-id']).toEqual(expect.any(String));
  await press('Sign in');

  server.setDraft(snapshot);
  await press('Staff desk');
  await press('Review and publish');
  lostReplies = 2;
  await press('Publish as version 2');
  await screen.findByText(/may or may not be done/, {}, RETRIED);
  await press('Publish as version 2');
  expect(screen.getByText('Version 2 is published')).toBeTruthy();
  expect((await handle({ method: 'GET', url: '/program/version' })).body.version).toBe(2);
});
