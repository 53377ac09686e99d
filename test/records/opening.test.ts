import { SCHEMA_STEPS, upgrade } from '../../src/services/database/schema';
import { memoryFile } from '../standIns/memoryFile';
import { bank, createRig, noTrouble } from './rig';

const [first, second] = bank.paper(1);

async function usedFile() {
  const rig = await createRig();
  const exam = rig.startExam();
  rig.answer(exam, first);
  await rig.clock.pass(0);
  return { rig, exam };
}

/** The file with the first page of one table or index overwritten. */
function scribbledOn(rig, name) {
  const [[page]] = rig.rows(`SELECT rootpage FROM sqlite_schema WHERE name = '${name}'`);
  const [[size]] = rig.rows('PRAGMA page_size');
  return rig.database.export().fill(0x5a, (page - 1) * size, page * size);
}

test('a database from a newer app is refused, byte for byte untouched', async () => {
  const { rig } = await usedFile();
  rig.database.exec(`PRAGMA user_version = ${SCHEMA_STEPS.length + 1}`);
  const bytes = rig.database.export();
  const later = await createRig({ bytes: bytes.slice() });
  await later.records.reopen();
  expect(later.state()).toMatchObject({ isOpen: false, fault: { kind: 'newer' } });
  expect(Buffer.compare(later.database.export(), bytes)).toBe(0);
});

test.each([
  ['its header', rig => rig.database.export().fill(0x5a, 0, 100)],
  ['a table', rig => scribbledOn(rig, 'QuestionStatus')],
])('damage to %s is named, and nothing is written', async (_, damage) => {
  const later = await createRig({ bytes: damage((await usedFile()).rig) });
  const verbs = new Set();
  later.trouble = (statement, run) => run(verbs.add(statement.split(' ')[0]));
  await later.records.reopen();
  expect(later.state().fault.kind).toBe('damaged');
  expect(verbs).toEqual(new Set(['PRAGMA', 'SELECT']));
});

test('damage that only a write meets is named too, not retried in silence', async () => {
  const { rig, exam } = await usedFile();
  const later = await createRig({ bytes: scribbledOn(rig, 'sqlite_autoindex_Answer_1') });
  expect(later.state().fault).toBeUndefined();
  later.answer(exam, second);
  await later.clock.pass(0);
  expect(later.state().fault.kind).toBe('damaged');
});

test('so is damage that only a later read meets', async () => {
  const { rig } = await usedFile();
  rig.database.exec(`INSERT INTO GeneratedQuestion VALUES ('g/a/1', '{"stem":')`);
  await expect(rig.records.readGenerated(['g/a/1'])).rejects.toThrow();
  expect(rig.state().fault.kind).toBe('damaged');
});

test('starting afresh gives empty records that work', async () => {
  const { rig } = await usedFile();
  rig.database.exec(`UPDATE Session SET questionIds = 'not JSON'`);
  await rig.launch();
  expect(rig.state().fault.kind).toBe('damaged');

  await rig.records.startAfresh();
  rig.answer(rig.startExam(2), bank.paper(2)[0]);
  await rig.clock.pass(0);
  expect(rig.state().fault).toBeUndefined();
  expect(rig.rows('SELECT questionId FROM Answer')).toEqual([['m2-q1']]);
});

test('a passing failure to open is not called damage, and Retry recovers everything', async () => {
  const { rig } = await usedFile();
  rig.trouble = () => Promise.reject(new Error('disk I/O error'));
  await rig.launch();
  expect(rig.state().fault.kind).toBe('unavailable');
  rig.trouble = noTrouble;
  await rig.records.reopen();
  expect(rig.progress().statuses[first.id].timesAnswered).toBe(1);
});

test('a dead handle is reopened once, with no toast', async () => {
  const { rig, exam } = await usedFile();
  rig.trouble = (_, run) =>
    rig.opens === 1 ? Promise.reject(new Error('already released')) : run();
  rig.answer(exam, second);
  await rig.clock.pass(0);
  expect([rig.opens, rig.count('Answer'), rig.state().missedSaves]).toEqual([2, 2, 0]);
});

test('later schema steps keep the rows, and run all or not at all', async () => {
  const { rig } = await usedFile();
  const sql = await memoryFile(rig.database).open();
  const steps = [...SCHEMA_STEPS, 'ALTER TABLE Answer ADD COLUMN extra INTEGER DEFAULT 7'];
  await expect(upgrade(sql, [...steps, 'NOT SQL'])).rejects.toThrow('syntax error');
  expect(rig.rows('PRAGMA user_version')).toEqual([[SCHEMA_STEPS.length]]);
  await upgrade(sql, steps);
  expect(rig.rows('SELECT questionId, extra FROM Answer')).toEqual([[first.id, 7]]);
});
