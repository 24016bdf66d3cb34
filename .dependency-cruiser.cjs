const src = (...folders) => `^app/src/(${folders.join('|')})/`;
const ours = '^(api|app|server|dev|e2e|bench)/(?!node_modules/)';

const mayImport = (name, from, ...allowed) => ({
  name,
  severity: 'error',
  from: { path: from },
  to: { path: ours, pathNot: allowed },
});

module.exports = {
  forbidden: [
    mayImport('api', '^api/', '^api/'),
    mayImport('server', '^server/src/', '^server/src/', '^api/'),
    mayImport('app', '^app/(src/|index)', '^app/(src|assets)/', '^api/'),
    mayImport('domain', src('domain'), src('domain')),
    mayImport('ui', src('ui'), src('ui')),
    mayImport('ports', src('ports'), src('ports', 'domain')),
    mayImport('formats', src('formats'), src('formats', 'ports', 'domain')),
    mayImport('library', src('library'), src('library', 'formats', 'ports', 'domain')),
    mayImport('transfer', src('transfer'), src('transfer', 'library', 'formats', 'ports', 'domain')),
    mayImport('stores', src('stores'), src('stores', 'transfer', 'library', 'formats', 'ports', 'domain')),
    mayImport(
      'screens',
      '^app/src/screens/([^/]+)/',
      src('screens/$1', 'screens/shared', 'stores', 'ui', 'ports', 'domain'),
      '^api/',
    ),
    mayImport(
      'adapters',
      '^app/src/adapters/([^/]+)/',
      src('adapters/$1', 'adapters/shared', 'formats', 'ports', 'domain'),
      '^app/assets/',
      '^api/',
    ),
    {
      name: 'no-cycles',
      severity: 'error',
      from: { path: ours },
      to: { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } },
    },
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: ['\\.test\\.'] },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'require', 'default'] },
  },
};
