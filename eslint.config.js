const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const TOOL_DIRECTORIES = [
  'home',
  'rename',
  'scanner',
  'ocr',
  'image-to-pdf',
  'pdf-to-image',
  'organize-pdf',
  'utilities',
  'settings',
];

// A directory of src/ imports only from its own layer and the layers below it.
const LAYERS = [
  ['navigation', 'screens'],
  TOOL_DIRECTORIES,
  ['rule-editor'],
  ['picking'],
  ['saving'],
  ['reading'],
  ['naming', 'pdf'],
  ['imaging'],
  ['history', 'preferences', 'tasks'],
  ['components', 'design-system', 'lib', 'device'],
  ['services'],
];

function getLayerRestrictions(directory, layerIndex) {
  const forbiddenDirectories = [
    ...LAYERS.slice(0, layerIndex).flat(),
    ...(TOOL_DIRECTORIES.includes(directory) ? TOOL_DIRECTORIES : []),
    'device',
  ].filter((name) => name !== directory);
  return [
    {
      regex: `^(@/|(\\.\\./){2,})(${forbiddenDirectories.join('|')})(/|$)`,
      message: `src/${directory} may import only from lower layers.`,
    },
    {
      regex: '^(\\.\\./)+(dev|test|bench)/|^node:',
      message: 'The phone bundle contains no development or Node code.',
    },
    ...(layerIndex > 0
      ? [{ regex: '^@react-navigation/', message: 'Only routes navigate.' }]
      : []),
  ];
}

const DOMAIN_RESTRICTION = {
  regex:
    '^(react|expo|@expo/|@tanstack/|@shopify/)|^@/[a-z-]+$|/(components|hooks)/',
  allowTypeImports: true,
  message: 'domain/ is plain TypeScript: no React, Expo or feature index.',
};

const TEXT_RESTRICTION = {
  name: 'react-native',
  importNames: ['Text', 'Alert', 'SafeAreaView'],
  message: 'Use AppText, ConfirmSheet or ScreenLayout from @/components.',
};

const layerConfigs = LAYERS.flatMap((layer, layerIndex) =>
  layer.flatMap((directory) => {
    const patterns = getLayerRestrictions(directory, layerIndex);
    return [
      {
        files: [`src/${directory}/**`],
        ignores: ['src/components/AppText.tsx'],
        rules: {
          'no-restricted-imports': [
            'error',
            { patterns, paths: [TEXT_RESTRICTION] },
          ],
        },
      },
      {
        files: [`src/${directory}/domain/**`],
        rules: {
          'no-restricted-imports': [
            'error',
            { patterns: [...patterns, DOMAIN_RESTRICTION] },
          ],
        },
      },
    ];
  }),
);

module.exports = defineConfig([
  {
    ignores: [
      'android/',
      'ios/',
      'dist/',
      'dev/dist/',
      'dev/public/vendor/',
      'bench/output/',
      '**/.expo/',
    ],
  },
  expoConfig,
  {
    // TypeScript checks these, and the rules parse every imported package.
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: [
            ['builtin', 'external'],
            'internal',
            ['parent', 'sibling', 'index'],
          ],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: [],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  { files: ['test/**'], languageOptions: { globals: globals.jest } },
  {
    files: ['src/**'],
    rules: {
      'no-restricted-globals': [
        'error',
        'window',
        'document',
        'navigator',
        'fetch',
      ],
      'no-restricted-properties': [
        'error',
        { object: 'Intl', property: 'Segmenter', message: 'Hermes lacks it.' },
        { object: 'crypto', message: 'Hermes lacks it.' },
        { property: 'toSorted', message: 'Hermes lacks it.' },
      ],
    },
  },
  {
    // React Navigation's getComponent defers module evaluation with require.
    files: ['src/navigation/RootStack.tsx'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  ...layerConfigs,
]);
