import { snapshotSchema } from '@congress/core/program/schema.js';
import { buildSnapshot } from '@congress/core/testing/snapshots.js';
import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createStandIn, launchApp, settle } from './support/app.js';
import { device } from './support/device.js';

async function press(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await settle(0);
}
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
const withPolicy = (privacyUrl) => buildSnapshot({ congress: { ...buildSnapshot().congress, privacyUrl } });

test('sign-in leads to the policy, and that to deleting an account, which leaves nothing of it here', async () => {
  const snapshot = buildSnapshot();
  const server = createStandIn({ snapshot });
  const headers = { authorization: `Bearer ${server.issueToken('ken@example.org')}` };
  await launchApp({ snapshot, server, path: '/more/sign-in' });
  await press('Privacy policy');
  await screen.findByText(/^The organizer of Test Congress runs this app/);
  await press('Delete an account');
  await type('Email address', 'ken@example.org');
  await press('Send code');
  await type('6-digit code', server.mailedCode('ken@example.org'));
  await press('Delete my account');
  await screen.findByText('The account has been deleted.');

  expect((await server.handle({ method: 'GET', url: '/account', headers })).status).toBe(401);
  expect(JSON.stringify([...device().values, ...device().secrets])).not.toContain('ken@');
});

test("a congress's own policy replaces ours, and can only be a web address", async () => {
  await launchApp({ snapshot: withPolicy('https://example.org/privacy'), path: '/more/privacy' });
  Linking.openURL.mockResolvedValue(true);
  await press('Open the privacy policy');
  expect(Linking.openURL).toHaveBeenCalledWith('https://example.org/privacy');
  expect(screen.queryByText('What stays on this device')).toBeNull();
  expect(snapshotSchema.safeParse(withPolicy('javascript:alert(1)')).success).toBe(false);
});
