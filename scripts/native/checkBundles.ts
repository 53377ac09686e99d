import { readFileSync } from 'node:fs';
import { runCommand } from '../command';
import { filesIn, fromRoot } from '../paths';
import { bundleFaults, megabytes } from './bundleFaults';
import { LICENCES_FILE } from './licences';
import type { Licence } from './licences';
import { exportPhoneBundles } from './phoneBundles';

const size = (...parts: Buffer[]) => `${megabytes(parts).toFixed(2)} MB`;

runCommand(() => {
  const licences: Licence[] = JSON.parse(readFileSync(fromRoot(LICENCES_FILE), 'utf8'));
  const files = filesIn('assets', /^(figures\/.+\.png|fonts\/.+\.ttf)$/);
  const expected = {
    files: new Map(files.map(file => [file, readFileSync(fromRoot(file))])),
    licensed: new Set(licences.map(({ name }) => name)),
  };

  const bundles = exportPhoneBundles();
  for (const { platform, code, assets } of bundles) {
    console.log(
      `${platform}: ${size(code, ...assets)} (bytecode ${size(code)}, ${assets.length} assets ${size(...assets)})`,
    );
  }
  const faults = bundles.flatMap(one =>
    bundleFaults(one, expected).map(fault => `The ${one.platform} bundle ${fault}.`),
  );
  if (faults.length) throw new Error(faults.join('\n'));
  console.log(`Both carry all ${files.length} figures and fonts, and no tooling.`);
});
