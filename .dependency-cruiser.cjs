const forbid = (name, from, to) => ({ name, severity: 'error', from, to });

module.exports = {
  forbidden: [
    forbid('no-cycles', {}, { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } }),
    forbid('contract-stands-alone', { path: '^contract/' }, { path: '^(app|engine|server)/' }),
    forbid('engine-knows-no-server', { path: '^engine/' }, { path: '^(app|server)/' }),
    forbid('app-talks-http', { path: '^app/' }, { path: '^(engine|server)/' }),
    forbid('server-knows-no-app', { path: '^server/' }, { path: '^app/' }),
    forbid(
      'engine-by-its-index',
      { path: '^server/' },
      { path: '^engine/', pathNot: '^engine/src/index\\.ts$' },
    ),
    // A table may name another for a foreign key; queries go through the owning feature's rules.
    forbid(
      'tables-are-private',
      { path: '^server/src/([^/]+)/', pathNot: '[tT]ables\\.ts$' },
      { path: '^server/src/.*[tT]ables\\.ts$', pathNot: '^server/src/$1/' },
    ),
    forbid(
      'screens-on-top',
      { path: '^app/src/(components|hooks|services)/' },
      { path: '^app/src/screens/' },
    ),
    forbid('hooks-draw-nothing', { path: '^app/src/(hooks|services)/' }, { path: '^app/src/components/' }),
    forbid('services-at-the-bottom', { path: '^app/src/services/' }, { path: '^app/src/(hooks|contexts)/' }),
    forbid(
      'devices-behind-services',
      { path: '^app/src/', pathNot: '^app/src/services/' },
      {
        path: 'node_modules/(axios|@react-native-(firebase|ml-kit|async-storage)|expo-(file-system|haptics|image-picker|media-library|notifications|secure-store|sharing))/',
      },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    tsPreCompilationDeps: 'specify',
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default'],
    },
  },
};
