const aliases = require('./aliases');

// hermesc rejects `import.meta`. pdfkit reads it only to locate the colour
// profile for PDF/A, which the app does not produce.
const replaceImportMeta = ({types}) => ({
  visitor: {
    MetaProperty(path) {
      if (path.node.meta.name === 'import') {
        path.replaceWith(types.objectExpression([]));
      }
    },
  },
});

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod uses `export * as`, which the preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    replaceImportMeta,
    ['module-resolver', {alias: aliases}],
  ],
};
