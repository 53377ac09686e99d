import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { unique } from '../../src/modules/lists';
import { ROOT } from '../paths';

/** The folder of each package that holds one of the files. All paths are from the root. */
export const packagesOf = (files: string[]) =>
  unique(files.flatMap(file => /^.*node_modules\/(?:@[^/]+\/)?[^/]+/.exec(file) ?? []));

export const packageName = (folder: string) => folder.replace(/^.*node_modules\//, '');

function autolinking(command: string, platform: string) {
  const tool = require.resolve('expo/bin/autolinking');
  const options = [tool, command, '--json', '--platform', platform];
  return JSON.parse(execFileSync(process.execPath, options, { cwd: ROOT, encoding: 'utf8' }));
}

/** The folders of the packages whose native code is built in, from the tool that Gradle and CocoaPods ask. */
export function linkedPackages(platform: string): string[] {
  const expo = autolinking('search', platform === 'ios' ? 'apple' : platform);
  const { reactNativePath, dependencies } = autolinking('react-native-config', platform);
  const folders: string[] = [
    reactNativePath,
    ...Object.values<{ path: string }>(expo).map(one => one.path),
    ...Object.values<{ root: string }>(dependencies).map(one => one.root),
  ];
  return packagesOf(folders.map(folder => path.relative(ROOT, folder).replaceAll(path.sep, '/')));
}
