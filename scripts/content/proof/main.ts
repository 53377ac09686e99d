import { writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { createRandom } from '../../../src/modules/random';
import { runCommand } from '../../command';
import { loadContent } from '../load';
import { asRecord, entriesOf } from './entries';
import { proofPage } from './page';

const USAGE =
  'Usage: npm run -s proof -- FILE.html|FILE.json [--only PATTERN] [--samples N] [--seed N] [--blind]';

runCommand(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      only: { type: 'string' },
      samples: { type: 'string' },
      seed: { type: 'string', default: '1' },
      blind: { type: 'boolean', default: false },
    },
  });
  const [file = ''] = positionals;
  if (!/\.(html|json)$/i.test(file)) throw new Error(USAGE);

  const content = loadContent();
  const listed = entriesOf(content, {
    only: values.only ? new RegExp(values.only) : undefined,
    samples: Number(values.samples) || undefined,
    seed: Number(values.seed),
  });
  // In its own order the picture book would tell a blind reader each picture's family.
  const isBlindBook = values.blind && listed.every(entry => 'item' in entry);
  const entries = isBlindBook ? createRandom(Number(values.seed)).shuffle(listed) : listed;

  writeFileSync(
    file,
    /\.json$/i.test(file)
      ? JSON.stringify(entries.map(asRecord), null, 1)
      : await proofPage(entries, content, values.blind),
  );
  if (content.faults.report()) throw new Error('The sources above were left out.');
});
