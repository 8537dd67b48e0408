// With no earlier run to go by, Jest starts the largest files first. The installs are a small file and the longest
// test, and would be left to run alone at the end.
import jestSequencer from '@jest/test-sequencer';

const isInstall = ({ path }) => path.endsWith('install.test.js');

export default class InstallsFirst extends jestSequencer.default {
  sort(tests) {
    return super.sort(tests).sort((a, b) => isInstall(b) - isInstall(a));
  }
}
