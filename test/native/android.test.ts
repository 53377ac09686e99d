import { AndroidConfig } from 'expo/config-plugins';
import { execFileSync } from 'node:child_process';
import { linkedPackages } from '../../scripts/native/packages';
import { filesIn, ROOT } from '../../scripts/paths';
import { dark, light } from '../../src/theme/colours';
import { readCode, readJson, readText, readXml } from './files';

const SOURCE = 'android/app/src';
const RES = `${SOURCE}/main/res`;
const INTERNET = 'android.permission.INTERNET';

const gradle = readCode('android/app/build.gradle');
const libraryFiles = linkedPackages('android').flatMap(folder =>
  filesIn(folder, /\/src\/(main|release)\//),
);

const manifestOf = async variant =>
  (await readXml(`${SOURCE}/${variant}/AndroidManifest.xml`)).manifest;
const application = async () => (await manifestOf('main')).application[0];
const permissionsIn = manifest =>
  (manifest['uses-permission'] ?? []).map(({ $ }) => ({
    name: $['android:name'],
    rule: $['tools:node'],
  }));

async function valuesIn(file) {
  const { resources } = await readXml(`${RES}/${file}.xml`);
  return Object.fromEntries(
    Object.values(resources)
      .flat()
      .map(({ $, _ }) => [$.name, _]),
  );
}

describe('permissions', () => {
  test('the main manifest asks for none, and removes each that a library asks for', async () => {
    const manifests = libraryFiles.filter(file => file.endsWith('/AndroidManifest.xml'));
    const asked = (await Promise.all(manifests.map(readXml))).flatMap(({ manifest }) =>
      permissionsIn(manifest),
    );
    const ours = permissionsIn(await manifestOf('main'));

    expect(asked).toContainEqual({ name: INTERNET });
    expect(ours).toEqual(
      expect.arrayContaining(asked.map(({ name }) => ({ name, rule: 'remove' }))),
    );
    expect(ours.filter(({ rule }) => rule !== 'remove')).toEqual([]);
  });

  test('a release drops any other', async () => {
    expect(permissionsIn(await manifestOf('release'))).toEqual([{ rule: 'removeAll' }]);
  });

  // Up to Android 12, the call can throw without a permission that AndroidX grants itself.
  test('no library calls ContextCompat.registerReceiver', () => {
    const code = libraryFiles.filter(file => /\.(kt|java)$/.test(file));
    expect(code.filter(file => readText(file).includes('ContextCompat.registerReceiver'))).toEqual(
      [],
    );
  });

  test.each(['debug', 'debugOptimized'])('%s can reach Metro', async variant => {
    const manifest = await manifestOf(variant);
    expect(permissionsIn(manifest)).toEqual([{ name: INTERNET, rule: 'replace' }]);
    expect(manifest.application[0].$['android:usesCleartextTraffic']).toBe('true');
  });
});

test.each(['cloud-backup', 'device-transfer'])('nothing leaves by %s', async way => {
  const { $ } = await application();
  const rules = await readXml(`${RES}/${$['android:dataExtractionRules'].slice(1)}.xml`);
  const [{ include, exclude }] = rules['data-extraction-rules'][way];

  expect($['android:allowBackup']).toBe('false');
  expect(include).toBeUndefined();
  for (const domain of ['root', 'file', 'database', 'sharedpref', 'external']) {
    expect(exclude).toContainEqual({ $: { domain, path: '.' } });
  }
});

test('predictive back is off, and the screen may turn', async () => {
  const { $, activity } = await application();
  expect($['android:enableOnBackInvokedCallback']).toBe('false');
  expect(activity[0].$['android:screenOrientation']).toBeUndefined();
});

test('the app has our id, version and names', async () => {
  expect(await AndroidConfig.Package.getApplicationIdAsync(ROOT)).toBe('app.tsuden');
  expect(gradle).toContain(`versionName "${readJson('package.json').version}"`);
  expect(await valuesIn('values/strings')).toEqual({ app_name: 'Tsuden' });
  expect(await valuesIn('values-ja/strings')).toEqual({ app_name: 'ツウデン' });
});

test('the splash is up before React Native starts', async () => {
  expect((await application()).activity[0].$['android:theme']).toBe('@style/BootTheme');
  expect(readCode(`${SOURCE}/main/java/app/tsuden/MainActivity.kt`)).toMatch(
    /RNBootSplash\.init\(this, R\.style\.BootTheme\)\s+super\.onCreate\(null\)/,
  );
});

test.each([
  ['values', light],
  ['values-night', dark],
])('the window takes the colours of the theme in %s', async (folder, { surface, ink }) => {
  const { style } = (await readXml(`${RES}/values/styles.xml`)).resources;
  expect(style.find(({ $ }) => $.name === 'AppTheme').$.parent).toContain('DayNight');
  expect(await valuesIn(`${folder}/colors`)).toMatchObject({
    page: surface.page,
    accent: ink.accent,
  });
});

test('every resource that is named exists', async () => {
  const valuesOf = async kind =>
    Object.keys(await valuesIn(`values/${kind}s`)).map(name => `@${kind}/${name}`);
  const defined = [
    ...filesIn(RES, /\.(png|xml)$/).map(file =>
      file.replace(/.*\/res\/([a-z]+).*\/(\w+)\.\w+$/, '@$1/$2'),
    ),
    ...(await Promise.all(['color', 'string', 'style'].map(valuesOf))).flat(),
  ];
  // Those that start with abc_ are AppCompat's.
  const named = filesIn(SOURCE, /\.xml$/).flatMap(
    file => readText(file).match(/@[a-z]+\/(?!abc_)\w+/g) ?? [],
  );

  expect(named).toContain('@mipmap/ic_launcher_monochrome');
  expect(named.filter(name => !defined.includes(name))).toEqual([]);
});

test("a release is signed with the builder's own key, and none is committed", () => {
  expect(gradle.match(/signingConfigs\.\w+/g)).toEqual(['signingConfigs.release']);
  for (const setting of ['storeFile', 'storePassword', 'keyAlias', 'keyPassword']) {
    expect(gradle.match(new RegExp(`${setting} .*`, 'g'))).toEqual([
      expect.stringContaining('TSUDEN_UPLOAD_'),
    ]);
  }
  const keys = ['*.keystore', '*.jks', '*.p12'];
  expect(execFileSync('git', ['ls-files', ...keys], { cwd: ROOT, encoding: 'utf8' })).toBe('');
});
