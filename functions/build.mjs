import { build } from 'esbuild';

const sharedOptions = { bundle: true, outdir: 'lib', logLevel: 'warning' };

await Promise.all([
  build({
    ...sharedOptions,
    entryPoints: { index: 'src/index.ts' },
    platform: 'node',
    packages: 'external',
  }),
  // The page shares modules and packages with the app, so it is built here and not in the cloud.
  build({
    ...sharedOptions,
    entryPoints: { page: 'page/main.tsx', icon: 'page/icon.svg' },
    target: 'es2022',
    minify: true,
    loader: { '.woff2': 'dataurl', '.svg': 'copy' },
  }),
]);
