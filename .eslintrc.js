// Each layer of src/ may import only the layers listed after it.
const APP_LAYERS = [
  'routes',
  'screens',
  'providers',
  'components',
  'hooks',
  'redux',
  'services',
  'native',
  'context',
  'theme',
  'translations',
];

const layerZones = APP_LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: APP_LAYERS.slice(0, index + 1).map(upper => `./src/${upper}`),
}));

const boundaryZones = [
  {target: './src', from: './server'},
  {target: './server', from: './src'},
  {target: './domain', from: ['./src', './server']},
  {
    target: ['./index.js', './src', './server', './domain'],
    from: ['./dev', './test', './bench'],
  },
  {
    target: APP_LAYERS.filter(layer => layer !== 'native').map(
      layer => `./src/${layer}`,
    ),
    from: './src/native',
  },
];

// Node and Chromium have all of these, so no test would notice their use.
const HERMES_MESSAGE =
  'On a phone it is missing, incomplete or system-dependent.';
const hermesRules = {
  'no-restricted-globals': [
    'error',
    ...[
      'Buffer',
      'Intl',
      'URL',
      'URLSearchParams',
      'crypto',
      'document',
      'structuredClone',
      'window',
    ].map(name => ({name, message: HERMES_MESSAGE})),
  ],
  'no-restricted-properties': [
    'error',
    ...[
      {object: 'Array', property: 'fromAsync'},
      {object: 'Map', property: 'groupBy'},
      {object: 'Object', property: 'groupBy'},
      {property: 'toLocaleDateString'},
      {property: 'toLocaleString'},
      {property: 'toLocaleTimeString'},
      {property: 'toSorted'},
    ].map(member => ({...member, message: HERMES_MESSAGE})),
  ],
};

// These would act on both taps of a double tap, because they bypass TapGuard.
const unguardedControlSelectors = [
  'ImportDeclaration[source.value=/^react-native/] > ImportSpecifier[imported.name=/Pressable|Touchable|Button$|^Switch$|TapGesture/]',
  'JSXOpeningElement[name.name=/^(AppText|Text|Svg|G|Path|Rect|Circle)$/] > JSXAttribute[name.name="onPress"]',
  'JSXAttribute[name.name=/^(onClick|onPressIn|onPressOut|onTouchEnd|onResponderRelease)$/]',
];

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  plugins: ['import'],
  env: {es2022: true},
  globals: {TextEncoder: 'readonly'},
  ignorePatterns: ['build/', 'android/', 'ios/', '!.*.js'],
  settings: {
    'import/resolver': {'babel-module': {}},
    'import/ignore': ['node_modules'],
  },
  rules: {
    curly: 'error',
    'no-unused-vars': ['error', {ignoreRestSiblings: true}],
    'import/named': 'error',
    'import/default': 'error',
    'import/no-cycle': ['error', {ignoreExternal: true}],
    'import/no-restricted-paths': [
      'error',
      {zones: [...layerZones, ...boundaryZones]},
    ],
    'react/react-in-jsx-scope': 'off',
    'react-native/no-color-literals': 'error',
    'react-native/no-unused-styles': 'error',
  },
  overrides: [
    {
      // The preset's Babel parser is slower, and needed only for Flow.
      files: ['*.js'],
      parser: 'espree',
      parserOptions: {ecmaVersion: 'latest'},
    },
    {
      files: ['src/**', 'domain/**'],
      excludedFiles: ['*.test.js'],
      rules: hermesRules,
    },
    {
      files: ['src/**'],
      excludedFiles: ['TranslationProvider.js'],
      rules: {
        'no-restricted-imports': [
          'error',
          {
            name: 'react-i18next',
            importNames: ['useTranslation'],
            message: 'Import it from ~context/TranslationContext.',
          },
          {
            name: 'lucide-react-native',
            message:
              'Import from lucide-react-native/icons/*: Metro would bundle every icon.',
          },
        ],
      },
    },
    {
      files: ['src/**'],
      excludedFiles: ['Touchable.js', 'SwitchControl.js'],
      rules: {
        'no-restricted-syntax': [
          'error',
          ...unguardedControlSelectors.map(selector => ({
            selector,
            message:
              'Use Touchable or SwitchControl from ~components, which act once on a double tap.',
          })),
        ],
      },
    },
    {
      files: ['src/**', 'domain/**', 'server/**'],
      rules: {'no-console': 'error'},
    },
    {
      files: ['*.js'],
      excludedFiles: ['src/**', 'domain/**'],
      env: {node: true},
    },
    {
      files: ['dev/preview/**', 'test/journeys/**', 'bench/app/**'],
      env: {browser: true},
    },
  ],
};
