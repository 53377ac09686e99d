import { sumOf } from '../../src/modules/lists';
import { packageName, packagesOf } from './packages';
import type { PhoneBundle } from './phoneBundles';

const MOST_MEGABYTES = 15;
const HERMES_MAGIC = 'c61fbc03c103191f';
const TOOLING = /^(dev|test|e2e|bench|content|scripts)\//;

interface Expected {
  /** Each figure and font, by its path. */
  files: Map<string, Buffer>;
  licensed: Set<string>;
}

export const megabytes = (parts: Buffer[]) => sumOf(parts, part => part.length) / 1e6;

export function bundleFaults(
  { code, assets, sources }: PhoneBundle,
  { files, licensed }: Expected,
): string[] {
  const faults = [
    ...[...files]
      .filter(([, bytes]) => !assets.some(asset => asset.equals(bytes)))
      .map(([file]) => `lacks ${file}`),
    ...sources.filter(file => TOOLING.test(file)).map(file => `carries ${file}`),
    ...packagesOf(sources)
      .map(packageName)
      .filter(name => !licensed.has(name))
      .map(name => `carries ${name} without its licence: run \`npm run licences\``),
  ];
  if (code.toString('hex', 0, 8) !== HERMES_MAGIC) faults.push('is not Hermes bytecode');
  if (megabytes([code, ...assets]) > MOST_MEGABYTES)
    faults.push(`is over ${MOST_MEGABYTES} MB with its assets`);
  return faults;
}
