/** Bundles the server and the staff commands into server/dist. */
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';
import manifest from '../package.json' with { type: 'json' };

await build({
  absWorkingDir: fileURLToPath(new URL('..', import.meta.url)),
  entryPoints: {
    main: 'src/main.ts',
    'heic-worker': 'src/features/uploads/heic-worker.js',
    staff: 'src/staff-cli/main.ts',
    'create-staff': 'src/staff-cli/create-staff.ts',
  },
  outdir: 'dist',
  bundle: true,
  // The domain workspace is TypeScript source, which Node cannot load, so it is the one dependency that is bundled.
  external: Object.keys(manifest.dependencies).filter((name) => name !== '@dental-shifts/domain'),
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
  logLevel: 'info',
});
