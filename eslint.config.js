const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx'];

const ICON_BARREL = {
  name: 'reicon-react-native',
  message: 'The barrel bundles every icon. Use components/atoms/icon.',
};

const REACT_AND_EXPO = {
  regex: '^(react|react-.*|@react-.*|expo|expo-.*|@expo.*|@reduxjs/.*)(/|$)',
  allowTypeImports: true,
  message: 'lib/ and services/ run without React, React Native and Expo.',
};

const DEV_AND_TEST = {
  regex: '^(\\.\\./)+(dev|test|e2e|bench)/|^\\./(dev|test)/',
  message: 'The app ships without dev/ and test/.',
};

/** Layers of `src/` that each layer may import, besides itself. */
const ALLOWED_LAYERS = {
  navigation: ['screens', 'components', 'hooks', 'store', 'lib', 'services', 'constants'],
  screens: ['navigation', 'components', 'hooks', 'store', 'lib', 'services', 'constants'],
  components: ['hooks', 'lib', 'services', 'constants'],
  hooks: ['components', 'store', 'lib', 'services', 'constants'],
  store: ['lib', 'services'],
  lib: ['services'],
  platform: ['services'],
  services: [],
  constants: [],
};

function restrictImports(patterns) {
  return {
    'no-restricted-imports': [
      'error',
      { paths: [ICON_BARREL], patterns: [DEV_AND_TEST, ...patterns] },
    ],
  };
}

function createLayerConfig([layer, allowedLayers]) {
  const otherLayers = {
    regex: `^@/(?!(${[layer, ...allowedLayers].join('|')})/)`,
    message: `${layer}/ may import only: ${allowedLayers.join(', ')}.`,
  };
  const parentDirectories = { regex: '^\\.\\./(?!.*(modules|assets)/)', message: 'Use @/.' };
  const isPlainTypeScript = layer === 'lib' || layer === 'services';
  return {
    files: [`src/${layer}/**`],
    ignores: TEST_FILES,
    rules: restrictImports([
      otherLayers,
      parentDirectories,
      ...(isPlainTypeScript ? [REACT_AND_EXPO] : []),
    ]),
  };
}

const MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { property: 'groupBy' },
  { property: 'fromAsync' },
  { property: 'toBase64' },
  { property: 'fromBase64' },
  { object: 'RegExp', property: 'escape' },
  { object: 'Intl', property: 'Segmenter' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
].map((restriction) => ({ ...restriction, message: 'Hermes does not implement it.' }));

module.exports = defineConfig([
  { ignores: ['ios', 'android', '**/dist', '**/.expo', 'dev/public/vendor', 'bench/.cache'] },
  expoConfig,
  {
    // TypeScript checks named imports, and these rules parse every dependency to repeat that.
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['*.js', 'dev/*.js', 'plugins/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['dev/public/**'],
    languageOptions: { globals: globals.worker },
    // vendor/ exists only once the dev server has started.
    rules: { 'import/no-unresolved': ['error', { ignore: ['^\\./vendor/'] }] },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: [...TEST_FILES, 'test/**', 'e2e/**'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
    },
  },
  { files: ['index.ts'], rules: restrictImports([]) },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: {
      ...restrictImports([
        { regex: '^(@|\\.)/platform/', message: 'Only the entry points import platform/.' },
      ]),
      'no-console': 'error',
      'no-restricted-properties': ['error', ...MISSING_IN_HERMES],
      'no-restricted-syntax': [
        'error',
        {
          selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
          message: 'Browser differences belong in dev/.',
        },
        {
          selector:
            "ImportDeclaration[source.value='react-native'] > ImportSpecifier[imported.name=/^(Modal|Alert)$/]",
          message: 'Native modals render above the lock screen. Use a sheet.',
        },
      ],
    },
  },
  ...Object.entries(ALLOWED_LAYERS).map(createLayerConfig),
]);
