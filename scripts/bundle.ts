import { execFileSync } from 'node:child_process';
import { fromRoot } from './paths';

/** Exports the production bundles of the app whose entry point is in `project`. */
export function bundle(
  project: string,
  platforms: string[],
  output: string,
  { sourceMaps = false } = {},
) {
  const options = [
    ...platforms.flatMap(platform => ['--platform', platform]),
    '--output-dir',
    fromRoot(output),
  ];
  if (sourceMaps) options.push('--source-maps');
  execFileSync(process.execPath, [fromRoot('scripts/expo.js'), 'export', ...options], {
    cwd: fromRoot(project),
    // It lists every figure on its standard output.
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}
