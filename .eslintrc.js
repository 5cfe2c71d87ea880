/** Directories of `src/`, top layer first. Imports never point upwards. */
const LAYERS = [
  ['App'],
  ['routes'],
  ['components/screens'],
  ['components/common', 'hooks'],
  ['services'],
  ['offline', 'store'],
  ['networking'],
  ['platform', 'theme', 'utils', 'assets'],
];

const NATIVE_ONLY_LIBRARIES = [
  '@bugsnag/react-native',
  '@react-native-community/geolocation',
  '@react-native-community/netinfo',
  '@react-native-documents/*',
  'react-native-blob-util',
  'react-native-bootsplash',
  'react-native-config',
  'react-native-date-picker',
  'react-native-get-random-values',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-maps',
  'react-native-mmkv',
  'react-native-nitro-modules',
  'react-native-pdf',
  'react-native-permissions',
  'react-native-share',
  'react-native-video',
];

const TEST_FILES = ['*.test.ts', '*.test.tsx'];

const PARENT_IMPORTS = {
  group: ['../*'],
  message: 'Use an absolute `src/...` path; relative paths are for siblings.',
};
const DEV_IMPORTS = {
  group: ['/dev', '/e2e'],
  message: 'Only test files import from dev/.',
};
const NATIVE_IMPORTS = {
  group: [...NATIVE_ONLY_LIBRARIES, 'src/platform/native'],
  message: 'Use the interface in src/platform, through `usePlatform`.',
};

function getUpwardImports(directory, layerIndex) {
  return LAYERS.slice(0, layerIndex)
    .flat()
    .map(upperDirectory => ({
      group: [`src/${upperDirectory}`],
      message: `src/${directory} is in a lower layer than src/${upperDirectory}.`,
      // Screens need the navigators' parameter types.
      allowTypeImports:
        directory === 'components/screens' && upperDirectory === 'routes',
    }));
}

function restrictImports(directory, patterns) {
  return {
    files: [`src/${directory}/**`, `src/${directory}.{ts,tsx}`],
    excludedFiles: TEST_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { patterns: [PARENT_IMPORTS, DEV_IMPORTS, ...patterns] },
      ],
    },
  };
}

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: [
    '/android',
    '/ios',
    '/server',
    '/coverage',
    '/test-results',
    '/vendor',
    '/src/networking/generated',
  ],
  settings: { 'import/internal-regex': '^(src|dev|e2e)/' },
  rules: {
    'import/no-duplicates': 'error',
    'import/order': [
      'error',
      {
        groups: [
          'builtin',
          'external',
          'internal',
          ['parent', 'sibling', 'index'],
        ],
        'newlines-between': 'always',
        alphabetize: { order: 'asc', caseInsensitive: true },
      },
    ],
    'max-lines': ['error', 300],
    'no-void': ['error', { allowAsStatement: true }],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: {
        '@typescript-eslint/ban-ts-comment': 'error',
        '@typescript-eslint/no-explicit-any': 'error',
      },
    },
    ...LAYERS.flatMap((directories, layerIndex) =>
      directories.map(directory =>
        restrictImports(directory, [
          NATIVE_IMPORTS,
          ...getUpwardImports(directory, layerIndex),
        ]),
      ),
    ),
    restrictImports(
      'platform/native',
      getUpwardImports('platform', LAYERS.length - 1),
    ),
    {
      // The browser stand-ins style DOM elements, which take plain objects.
      files: ['dev/preview/**'],
      rules: { 'react-native/no-inline-styles': 'off' },
    },
    {
      // Playwright fixtures destructure their first parameter, even if empty.
      files: ['e2e/**'],
      rules: { 'no-empty-pattern': 'off' },
    },
  ],
};
