/** A server module may import its own layer and the layers below it. */
const SERVER_LAYERS = [
  'webhooks|marketplace|public-pages|reports|home|opening|branches|account-deletion|chat|explore|refunds|payouts|dispatch|operations',
  'orders|bookings|ads|collections',
  'payments|deliveries|reels|reviews',
  'wallet|products|services|staff|purchases',
  'notifications',
  'businesses',
  'identity|media|addresses',
];

/** The same rule applies to the app's directories. */
const APP_LAYERS = [
  'app',
  'components/features|components/tab-bar',
  'components/shared',
  'components/ui',
  'hooks',
  'lib',
  'constants',
];

function forbidImports(name, from, to) {
  return { name, severity: 'error', from, to };
}

function forbidUpwardImports(root, layers) {
  return layers
    .slice(1)
    .map((layer, index) =>
      forbidImports(
        'no-upward-import',
        { path: `^${root}/(${layer})/` },
        { path: `^${root}/(${layers.slice(0, index + 1).join('|')})/` },
      ),
    );
}

module.exports = {
  forbidden: [
    forbidImports(
      'no-cycle',
      {},
      { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } },
    ),
    forbidImports(
      'contract-imports-no-workspace',
      { path: '^contract/' },
      { path: '^(server|mobile|dev|test)/' },
    ),
    forbidImports(
      'server-imports-only-contract',
      { path: '^server/' },
      { path: '^(mobile|dev|test)/' },
    ),
    forbidImports(
      'app-imports-only-contract',
      { path: '^mobile/' },
      { path: '^(server|dev|test)/' },
    ),
    forbidImports(
      'ui-has-no-store',
      { path: '^mobile/components/ui/' },
      { path: '^mobile/lib/(store|endpoints|ports)/', reachable: true },
    ),
    forbidImports(
      'feature-imports-no-feature',
      { path: '^mobile/components/features/([^/]+)/' },
      { path: '^mobile/components/features/', pathNot: '^mobile/components/features/$1/' },
    ),
    ...forbidUpwardImports('server/src', ['modules', 'platform|ports|adapters']),
    ...forbidUpwardImports('server/src/modules', SERVER_LAYERS),
    ...forbidUpwardImports('mobile', APP_LAYERS),
  ],
  options: {
    exclude: 'node_modules|/dist/|/\\.expo/',
    tsPreCompilationDeps: true,
    tsConfig: { fileName: `${__dirname}/mobile/tsconfig.json` },
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'default'] },
  },
};
