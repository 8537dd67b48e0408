const { readFileSync } = require('node:fs');
const path = require('node:path');
const { SAMPLE_CONGRESS_ID } = require('@congress/core/program/edition.js');

function addressFault(address) {
  if (!address)
    return "It has no server address. Set EXPO_PUBLIC_API_URL in mobile/.env: Xcode and Android Studio do not see a shell's variables.";
  const url = URL.canParse(address) && new URL(address);
  // Both systems block plain HTTP in a release build.
  if (url.protocol !== 'https:') return `Its server address, "${address}", is not an https:// address.`;
  return /(^|\.)example\.(org|com|net)$/.test(url.hostname) && `Its server address, "${address}", is only an example.`;
}

/** What would make a phone's release bundle useless to attendees. */
const releaseFaults = ({ address, congressId }) =>
  [
    addressFault(address),
    congressId === SAMPLE_CONGRESS_ID && 'It holds the sample congress. Run "npx congress bundle" on the real one.',
  ].filter(Boolean);

function bundledCongressId() {
  return JSON.parse(readFileSync(path.join(__dirname, 'assets/program/snapshot.json'), 'utf8')).congress.id;
}

/** Metro calls this while it bundles, which is when Xcode and Gradle fix the address and the program in the app. */
function checkRelease() {
  if (process.env.CONGRESS_TRIAL_BUILD === '1') return;
  const faults = releaseFaults({ address: process.env.EXPO_PUBLIC_API_URL, congressId: bundledCongressId() });
  if (faults.length === 0) return;
  const advice = 'To build it anyway, for a trial, set CONGRESS_TRIAL_BUILD=1. See docs/phones.md.';
  throw new Error(
    ['This release build is not ready for a store.', ...faults.map((fault) => `- ${fault}`), advice].join('\n'),
  );
}

module.exports = { checkRelease, releaseFaults };
