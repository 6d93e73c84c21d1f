const server = '^apps/server/src';
const tests = '\\.test\\.tsx?$|/testing/';

const rule = (name, from, to) => ({ name, severity: 'error', from, to });

module.exports = {
  forbidden: [
    rule('no-cycles', {}, { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } }),
    rule('no-unresolved-imports', {}, { couldNotResolve: true }),
    rule('domain-is-pure', { path: '^packages/domain' }, { path: '^(apps|packages/contract)' }),
    rule('contract-knows-no-app', { path: '^packages/contract' }, { path: '^apps' }),
    rule('packages-do-no-io', { path: '^packages' }, { dependencyTypes: ['core'] }),
    rule('apps-stay-apart', { path: '^apps/([^/]+)/' }, { path: '^apps/', pathNot: '^apps/$1/' }),
    rule(
      'modules-through-their-index',
      { path: `${server}/([^/]+)` },
      {
        path: `${server}/[^/]+/`,
        pathNot: [`${server}/$1/`, `${server}/[^/]+/index\\.ts$`, `${server}/commands/`],
      },
    ),
    rule(
      'platform-knows-no-feature',
      { path: `${server}/platform/` },
      { path: server, pathNot: `${server}/platform/` },
    ),
    rule(
      'orders-payments-and-stock-stay-apart',
      { path: `${server}/(orders|payments|stock)/` },
      { path: `${server}/(orders|payments|stock)/`, pathNot: `${server}/$1/` },
    ),
  ],
  options: {
    exclude: { path: tests },
    doNotFollow: { path: 'node_modules' },
    tsPreCompilationDeps: true,
    // Holds the app's import alias.
    tsConfig: { fileName: 'tsconfig.imports.json' },
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'node', 'default'],
      mainFields: ['module', 'main', 'types'],
    },
  },
};
