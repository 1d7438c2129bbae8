import { build } from 'esbuild';

import manifest from './package.json';

// The contract is TypeScript source. The other two are hundreds of small modules, which take less
// memory bundled. Every other package stays installed.
const BUNDLED_PACKAGES = ['@rumfa/contract', 'kysely', 'es-toolkit'];

await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: ['src/main.ts', 'src/reconcile.ts'],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
  external: Object.keys(manifest.dependencies).filter((name) => !BUNDLED_PACKAGES.includes(name)),
});
