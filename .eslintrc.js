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
