const path = require('node:path');

const SOURCE_DIRECTORIES = [
  'components',
  'context',
  'hooks',
  'native',
  'providers',
  'redux',
  'routes',
  'screens',
  'services',
  'theme',
  'translations',
];

// Maps `~components` to `src/components`, for Babel, Vite and ESLint alike.
module.exports = Object.fromEntries(
  SOURCE_DIRECTORIES.map(name => [
    `~${name}`,
    path.join(__dirname, 'src', name),
  ]),
);
