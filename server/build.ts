import { build } from 'esbuild';

import manifest from './package.json';

// The contract is TypeScript source, so it is bundled in; every other package stays installed.
await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: ['src/main.ts', 'src/reconcile.ts'],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
  external: Object.keys(manifest.dependencies).filter((name) => !name.startsWith('@rumfa/')),
});
