import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { buildSync } from 'esbuild';

const OUTPUT_FILE = path.resolve(__dirname, '../../assets/map/map-page.html');

/** The page makes no network request; the policy enforces that. */
const CONTENT_SECURITY_POLICY = "default-src blob: data: 'unsafe-inline'";

const workerSource = readFileSync(require.resolve('maplibre-gl/dist/maplibre-gl-worker.mjs'), 'utf8');

const { outputFiles } = buildSync({
  entryPoints: [path.resolve(__dirname, '../main.ts')],
  bundle: true,
  define: { MAPLIBRE_WORKER_SOURCE: JSON.stringify(workerSource) },
  format: 'esm',
  loader: { '.ttf': 'dataurl' },
  minify: true,
  outdir: path.dirname(OUTPUT_FILE),
  target: ['safari16.4', 'chrome100'],
  write: false,
});

function getOutputText(extension: string): string {
  return outputFiles
    .filter((file) => file.path.endsWith(extension))
    .map((file) => file.text)
    .join('');
}

writeFileSync(
  OUTPUT_FILE,
  `<!doctype html>
<html lang="en-GB">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1, viewport-fit=cover">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<title>Map</title>
<style>${getOutputText('.css')}</style>
</head>
<body>
<div id="map" aria-busy="true"></div>
<script type="module">${getOutputText('.js')}</script>
</body>
</html>
`,
);
