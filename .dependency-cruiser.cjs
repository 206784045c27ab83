// The import rules of docs/architecture.md. `npm run imports` checks them.
const APP = '^apps/mobile/src';
const TESTS = '\\.test\\.tsx?$|/(testing|system)/';

const forbid = (name, from, to) => ({
  name,
  severity: 'error',
  from: { ...from, pathNot: [TESTS, from.pathNot ?? []].flat() },
  to,
});

module.exports = {
  forbidden: [
    { name: 'no-unresolved', severity: 'error', from: {}, to: { couldNotResolve: true } },
    forbid('no-cycles', {}, { circular: true }),
    forbid('no-test-code-in-source', {}, { path: TESTS, pathNot: 'node_modules' }),
    forbid(
      'core-is-pure',
      { path: '^packages/core/' },
      {
        pathNot:
          '^packages/core/|node_modules/(chardet|date-fns|papaparse|read-excel-file|uuid|zod)/',
      },
    ),
    forbid(
      'client-runs-anywhere',
      { path: '^packages/client/' },
      { pathNot: '^packages/(core|client)/|node_modules/(fflate|uuid|zod)/' },
    ),
    forbid(
      'server-imports-only-core',
      { path: '^apps/server/' },
      { path: '^(packages/client|apps/mobile)/' },
    ),
    forbid('app-never-imports-server', { path: APP }, { path: '^apps/server/' }),
    forbid('app-never-imports-node', { path: APP }, { dependencyTypes: ['core'] }),
    forbid(
      'features-are-independent',
      { path: `${APP}/features/([^/]+)/` },
      { path: `${APP}/(app|features)/`, pathNot: `${APP}/features/$1/` },
    ),
    forbid(
      'shared-sits-below-features',
      { path: `${APP}/shared/` },
      { path: `${APP}/(app|features)/` },
    ),
    forbid(
      'ui-knows-no-entity',
      { path: `${APP}/ui/` },
      {
        path: `${APP}/(app|features|shared)/|^packages/`,
        pathNot: '^packages/core/src/(text/(plural|times)|time|collections)\\.ts$',
      },
    ),
    forbid(
      'platform-sits-below-screens',
      { path: `${APP}/platform/` },
      { path: `${APP}/(app|features|shared)/` },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^apps/mobile/(dist|\\.expo|ios|android)/' },
    tsPreCompilationDeps: true,
    tsConfig: { fileName: require.resolve('./apps/mobile/tsconfig.json') },
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default', 'types'],
      mainFields: ['module', 'main', 'types'],
    },
  },
};
