import { readFileSync, writeFileSync } from 'node:fs';
import { generateSW } from 'workbox-build';
import { bundle } from '../bundle';
import { runCommand } from '../command';
import { fromRoot } from '../paths';

const REGISTRATION = `<script>addEventListener('load', () => navigator.serviceWorker?.register('/sw.js'))</script>`;

runCommand(async () => {
  bundle('.', ['web'], 'dist');

  const page = fromRoot('dist/index.html');
  writeFileSync(page, readFileSync(page, 'utf8').replace('</body>', `${REGISTRATION}</body>`));
  const { count, size, warnings } = await generateSW({
    globDirectory: fromRoot('dist'),
    globPatterns: ['**/*'],
    // By default it skips node_modules, where SQLite's WebAssembly file is exported to.
    globIgnores: [],
    maximumFileSizeToCacheInBytes: 16e6,
    swDest: fromRoot('dist/sw.js'),
    navigateFallback: '/index.html',
    inlineWorkboxRuntime: true,
    clientsClaim: true,
    sourcemap: false,
  });
  if (warnings.length) throw new Error(warnings.join('\n'));
  console.log(`dist/ works offline: ${count} files, ${(size / 1e6).toFixed(1)} MB.`);
});
