// The app in a browser with stand-ins handed in, chosen by the address: see docs/testing.md.
import { registerRootComponent } from 'expo';
import { App } from '../App';
import { indexBank } from '../src/modules/bank';
import type { QuestionBank } from '../src/modules/bank';
import { bundledBank, bundledCourse } from '../src/services/bundledContent';
import { createSqlRepository } from '../src/services/database';
import { deviceFile } from '../src/services/database/deviceFile';
import { DATABASE_NAME, openRecords } from '../src/services/records';
import { systemClock } from '../src/services/systemClock';
import { plainBank, withBadKey, withDropped } from '../test/standIns/banks';
import { movableClock } from '../test/standIns/clocks';
import { writeHistory } from '../test/standIns/history';
import { troubledFile } from '../test/standIns/troubledFile';

const SLOW_MS = 3000;

const asked = new URLSearchParams(location.search);
const real = bundledBank.data as QuestionBank;
const clock = movableClock(systemClock);
const file = deviceFile(DATABASE_NAME);

/** What a test, or the browser's console, can change while the app runs. */
const standIns = { clock, storage: asked.get('storage') };
Object.assign(globalThis, { standIns });

const BANKS: Record<string, unknown> = {
  plain: plainBank(),
  faulty: withBadKey(real),
  shapeless: 'not a bank',
};
const bank = {
  ...bundledBank,
  data: BANKS[asked.get('bank') ?? ''] ?? withDropped(real, asked.getAll('drop')),
};

const course = asked.has('crash')
  ? { ...bundledCourse, load: () => Promise.reject(new Error('The course will not load')) }
  : bundledCourse;

const troubled = troubledFile(file, async (statement, run) => {
  if (standIns.storage === 'failing' && /^(INSERT|DELETE)/.test(statement))
    throw new Error('database or disk is full');
  if (standIns.storage === 'slow' && statement.startsWith('INSERT INTO Answer')) {
    await new Promise<void>(resolve => clock.after(SLOW_MS, resolve));
  }
  return run();
});

async function start() {
  if (asked.has('history')) {
    const repository = createSqlRepository(file);
    await writeHistory(repository, indexBank(real), bundledCourse, {
      answers: Number(asked.get('history')),
      accuracy: Number(asked.get('accuracy') ?? 0.7),
      until: clock.now(),
    });
    await repository.release();
  }
  const records = openRecords(troubled, clock);
  registerRootComponent(() => <App bank={bank} course={course} records={records} clock={clock} />);
}

start();
