// Metro implements `import()` itself, so Babel leaves it for Jest, which cannot run it.
module.exports = ({template}) => {
  const buildRequire = template.expression('Promise.resolve(require(PATH))');
  return {
    visitor: {
      Import({parentPath: call}) {
        call.replaceWith(buildRequire({PATH: call.node.arguments[0]}));
      },
    },
  };
};
