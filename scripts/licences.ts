import { writeFileSync } from 'node:fs';
import { runCommand } from './command';
import { licenceOfPackage, LICENCES_FILE, OTHER_LICENCES } from './native/licences';
import { linkedPackages, packagesOf } from './native/packages';
import { exportPhoneBundles } from './native/phoneBundles';
import { fromRoot } from './paths';

runCommand(() => {
  const shipped = exportPhoneBundles().flatMap(({ platform, sources }) => [
    ...sources,
    ...linkedPackages(platform),
  ]);
  const all = [...packagesOf(shipped).sort().map(licenceOfPackage), ...OTHER_LICENCES];
  // A package that ships in two versions is listed once.
  const licences = [...new Map(all.map(one => [one.name, one])).values()].sort((a, b) =>
    a.name.localeCompare(b.name, 'en'),
  );
  writeFileSync(fromRoot(LICENCES_FILE), `${JSON.stringify(licences, null, 1)}\n`);
  console.log(`${LICENCES_FILE} lists ${licences.length} licences.`);
});
