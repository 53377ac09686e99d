import { readFileSync } from 'node:fs';
import path from 'node:path';
import { preProcessFile } from 'typescript';
import { bundle } from '../bundle';
import { fromRoot } from '../paths';

const PLATFORMS = ['ios', 'android'];
const OUTPUT = '.scratch/native';

export interface PhoneBundle {
  platform: string;
  code: Buffer;
  assets: Buffer[];
  /** The files that the code was made from, by their paths from the root. */
  sources: string[];
}

interface SourceMap {
  sources: string[];
  sourcesContent: (string | null)[];
}

/** A bytecode's map leaves out JSON files, so ours are found through the code that imports them. */
export function sourcesOf({ sources, sourcesContent }: SourceMap): string[] {
  return sources.flatMap((source, at) => {
    const file = source.replace(/^\//, '');
    if (file.includes('node_modules/')) return file;
    const data = preProcessFile(sourcesContent[at] ?? '', true, true)
      .importedFiles.filter(({ fileName }) => /^\..*\.json$/.test(fileName))
      .map(({ fileName }) => path.posix.join(file, '..', fileName));
    return [file, ...data];
  });
}

const read = (file: string) => readFileSync(fromRoot(OUTPUT, file));

export function exportPhoneBundles(): PhoneBundle[] {
  bundle('.', PLATFORMS, OUTPUT, { sourceMaps: true });
  const { fileMetadata } = JSON.parse(read('metadata.json').toString());
  return PLATFORMS.map(platform => {
    const files: { bundle: string; assets: { path: string }[] } = fileMetadata[platform];
    return {
      platform,
      code: read(files.bundle),
      assets: files.assets.map(asset => read(asset.path)),
      sources: sourcesOf(JSON.parse(read(`${files.bundle}.map`).toString())),
    };
  });
}
