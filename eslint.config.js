import expo from 'eslint-config-expo/flat.js';
import globals from 'globals';

const TESTS = ['**/*.test.js', '**/tests/**', '**/testing/**'];

const layer = (files, message, group) => ({
  files,
  ignores: TESTS,
  rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] },
});

// Native modules are called from mobile/src/platform alone.
const NATIVE = [
  'expo-*',
  '!expo-status-bar',
  '@react-native-async-storage/*',
  '@react-native-community/netinfo',
  'idb-keyval',
];
const BACKEND = ['**/backend/**', '@congress/backend/**'];
const SHELL = ['**/launch/**', '**/navigation/**'];
const SCREENS = [...SHELL, '**/screens/**'];
const COMPONENTS = [...SCREENS, '**/components/**'];
const VIEWS = [...COMPONENTS, '**/hooks/**'];
const BEHIND_THE_STORE = [...NATIVE, ...BACKEND, '**/api/**'];
const HTTP = ['**/routes/**', '**/controllers/**', '**/middleware/**', '**/commands/**'];

const slowOnHermes = {
  selector: "MemberExpression[property.name='localeCompare']",
  message: 'localeCompare takes seconds on Hermes. Sort by precomputed keys.',
};

const appSyntax = [
  slowOnHermes,
  {
    selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
    message: 'Colors live in src/styles/colors.js.',
  },
  {
    selector: "JSXOpeningElement[name.object.name=/^(Animated$|Paper)/] > JSXAttribute[name.name='className']",
    message: 'NativeWind silently ignores className on Animated and Paper components.',
  },
  {
    selector: 'JSXOpeningElement[name.name=/^Paper/] > JSXAttribute[name.name="className"]',
    message: 'NativeWind silently ignores className on Paper components.',
  },
  {
    selector: "ImportDeclaration[source.value='react-native-paper'] > ImportSpecifier[local.name!=/^(Paper|usePaper)/]",
    message: 'Import Paper components as PaperX, so that a className on one can be caught.',
  },
  {
    selector:
      "JSXOpeningElement[name.name=/^(Pressable|Touchable)$/] > JSXAttribute[name.name='style'] > JSXExpressionContainer > :function",
    message: 'NativeWind drops a function style on phones. Use active: classes.',
  },
  {
    selector: "ImportDeclaration[source.value='react-native'] > ImportSpecifier[local.name=/^(View|Text|ScrollView)$/]",
    message: "Import it from components/common. For a ref or a gesture, import React Native's View as NativeView.",
  },
  {
    selector: "ImportDeclaration[source.value='react-native'] > ImportSpecifier[imported.name='Alert']",
    message: 'Alert does nothing on the web. Use ConfirmDialog.',
  },
];

export default [
  {
    ignores: [
      'mobile/dist*/',
      'mobile/.expo/',
      'mobile/android/',
      'mobile/ios/',
      'data/',
      'test-results/',
      'bench/results/',
    ],
  },
  ...expo,
  {
    languageOptions: { ecmaVersion: 'latest', globals: globals.node },
    rules: {
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      'prefer-const': 'error',
      // These parse every imported package, and cannot follow package exports. The builds catch a wrong import.
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  // Playwright reads a fixture's needs from its first parameter, which must be a pattern even when empty.
  { files: ['e2e/**'], rules: { 'no-empty-pattern': 'off' } },
  { files: TESTS, languageOptions: { globals: globals.jest } },
  { files: ['core/**'], ignores: TESTS, rules: { 'no-restricted-syntax': ['error', slowOnHermes] } },
  {
    files: ['mobile/src/**'],
    ignores: [...TESTS, 'mobile/src/styles/**'],
    rules: { 'no-restricted-syntax': ['error', ...appSyntax] },
  },

  layer(['core/**'], 'core has no React and no I/O.', ['react*', 'expo*', 'node:*', '**/mobile/**', ...BACKEND]),
  layer(['mobile/src/{launch,navigation}/**'], 'Views go through the store and src/platform.', BEHIND_THE_STORE),
  layer(['mobile/src/screens/**'], 'Screens sit below navigation, and go through the store and src/platform.', [
    ...SHELL,
    ...BEHIND_THE_STORE,
  ]),
  layer(['mobile/src/components/**'], 'Components sit below screens, and go through the store and src/platform.', [
    ...SCREENS,
    ...BEHIND_THE_STORE,
  ]),
  layer(['mobile/src/hooks/**'], 'Hooks sit below components, and go through the store and src/platform.', [
    ...COMPONENTS,
    ...BEHIND_THE_STORE,
  ]),
  layer(['mobile/src/store/**'], 'The store sits below the views.', [...NATIVE, ...BACKEND, ...VIEWS]),
  layer(['mobile/src/api/**'], 'The API sits below the store.', [...NATIVE, ...BACKEND, ...VIEWS, '**/store/**']),
  layer(['mobile/src/platform/**'], 'Platform modules sit below the store.', [...BACKEND, ...VIEWS, '**/store/**']),
  layer(['backend/routes/**'], 'Routes go through controllers.', ['**/services/**', '**/database/**', '**/mobile/**']),
  layer(['backend/app/{controllers,middleware,policies}/**'], 'Controllers go through services.', [
    '**/routes/**',
    '**/database/**',
    '**/mobile/**',
  ]),
  layer(['backend/app/services/**'], 'Services sit below HTTP and commands.', [...HTTP, '**/mobile/**']),
  layer(['backend/database/**'], 'The database sits below HTTP and commands.', [...HTTP, '**/mobile/**']),
];
