import { parseArgs } from 'node:util';
import { runCommand } from '../command';
import { appText } from './build/fonts';
import { bringUpToDate, outOfDate } from './build/ledger';
import { outputsOf } from './build/outputs';
import { blueprintMeasures, checkExams } from './checks/blueprint';
import { checkCourse } from './checks/course';
import { glyphFaults } from './checks/rules';
import { loadContent } from './load';

runCommand(async () => {
  const { values } = parseArgs({
    options: { only: { type: 'string' }, check: { type: 'boolean' } },
  });
  const only = values.only ? new RegExp(values.only) : undefined;

  const content = loadContent();
  // A file that cannot be read would also upset every count, and bury its own message.
  if (only || !content.faults.all.length) {
    checkExams(content);
    checkCourse(content, only);
    content.faults.add('src', ...glyphFaults(appText()));
  }
  const faults = content.faults.report(only);
  if (faults) throw new Error(`${faults} to mend. Nothing was built.`);
  if (only) return console.log('No faults in the sources that match. Nothing was built.');

  for (const { where, measures } of blueprintMeasures(content)) {
    console.log(`${where}: ${measures.map(({ name, value }) => `${name} ${value}`).join('; ')}`);
  }
  const outputs = outputsOf(content);
  if (!values.check)
    return console.log(`${await bringUpToDate(outputs)} files changed in assets/.`);

  const { stale, orphans } = outOfDate(outputs);
  const [first] = [...stale.map(output => output.file), ...orphans];
  if (first) throw new Error(`${first} does not match its sources. Run \`npm run content\`.`);
  console.log('assets/ is up to date.');
});
