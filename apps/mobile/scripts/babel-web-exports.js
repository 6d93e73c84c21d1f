const { existsSync } = require('node:fs');
const { dirname, join } = require('node:path');

const folder = 'react-native-web/dist/exports';
const packageRoot = dirname(require.resolve('react-native-web/package.json'));
const isExported = (name) => existsSync(join(packageRoot, '..', folder, name));

/**
 * Turns `const rn = require('react-native'); rn.View` into a require of View alone, as Expo's preset does
 * for imports. The router ships as CommonJS, and would otherwise bundle and run all of react-native-web.
 */
module.exports = ({ template }) => ({
  visitor: {
    Program({ scope }) {
      for (const { path, referencePaths } of Object.values(scope.bindings)) {
        const { id, init } = path.node;
        if (id?.type !== 'Identifier' || init?.callee?.name !== 'require') continue;
        if (init.arguments[0]?.value !== 'react-native') continue;
        const members = referencePaths.map(({ parentPath }) => parentPath);
        if (!members.every((member) => member.isMemberExpression({ computed: false }))) continue;
        for (const member of members) {
          const { name } = member.node.property;
          const source = isExported(name) ? `require('${folder}/${name}').default` : 'undefined';
          member.replaceWith(template.expression.ast(source));
        }
        path.remove();
      }
    },
  },
});
