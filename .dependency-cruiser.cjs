module.exports = {
  forbidden: [
    {
      name: 'product-imports-no-tooling',
      severity: 'error',
      from: { path: '^(domain|server|app)/' },
      to: { path: '^(dev|test|bench)/' },
    },
    {
      name: 'app-and-server-share-only-domain',
      severity: 'error',
      from: { path: '^(app|server)/' },
      to: { path: '^(app|server)/', pathNot: '^$1/' },
    },
    {
      name: 'domain-imports-neither-side',
      severity: 'error',
      from: { path: '^domain/' },
      to: { path: '^(app|server)/' },
    },
    {
      name: 'only-the-server-uses-node',
      severity: 'error',
      from: { path: '^(domain|app)/' },
      to: { dependencyTypes: ['core'] },
    },
    {
      name: 'shared-code-imports-no-feature',
      severity: 'error',
      from: { path: '^(server/src/(core|access|views|geo|services)|app/src/(core|platform|ui))/' },
      to: { path: '/src/features/' },
    },
    { name: 'no-circular-modules', severity: 'error', from: {}, to: { circular: true } },
    {
      name: 'no-circular-features',
      severity: 'error',
      scope: 'folder',
      from: { path: '^(server|app)/src/features/' },
      to: { circular: true },
    },
  ],
  options: {
    exclude: ['node_modules', '\\.test\\.ts$'],
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'default'] },
  },
};
