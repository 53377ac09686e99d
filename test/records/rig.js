import initSqlJs from 'sql.js';
import { indexBank, LABELS } from '../../src/modules/bank';
import { answerQuestion, startRun } from '../../src/modules/exam';
import { createRecordStore } from '../../src/modules/records';
import { createSqlRepository } from '../../src/services/database';
import { plainBank } from '../standIns/banks';
import { manualClock } from '../standIns/clocks';
import { memoryFile } from '../standIns/memoryFile';
import { troubledFile } from '../standIns/troubledFile';

export const bank = indexBank(plainBank());

export const labelFor = (question, isRight) =>
  LABELS.find(label => (label === question.correct) === isRight);

export const noTrouble = (_, run) => run();

/** The app's records on real SQLite, with a clock and a disk that a test controls. */
export async function createRig({ bytes, bindsReals } = {}) {
  const database = new (await initSqlJs()).Database(bytes);
  let ids = 0;
  const rig = {
    database,
    clock: manualClock(),
    trouble: noTrouble,
    opens: 0,
    state: () => rig.records.state.getState(),
    progress: () => rig.state().progress,
    rows: query => database.exec(query)[0]?.values ?? [],
    count: table => rig.rows(`SELECT count(*) FROM ${table}`)[0][0],

    /** Kills the app wherever it is, and starts it again. */
    async launch() {
      rig.clock.dropTimers();
      const file = troubledFile(memoryFile(database, { bindsReals }), (statement, run) =>
        rig.trouble(statement, run),
      );
      const open = () => file.open().finally(() => rig.opens++);
      const repository = createSqlRepository({ ...file, open });
      rig.records = createRecordStore({ repository, clock: rig.clock, newId: () => `id-${++ids}` });
      await rig.records.open();
    },
    start: request => rig.records.perform(startRun(request))?.sessions.at(-1).id,
    startExam: (examNo = 1, more = {}) =>
      rig.start({ mode: 'exam', examNo, questions: bank.paper(examNo), ...more }),
    answer: (sessionId, question, isRight = true) =>
      rig.records.perform(
        answerQuestion(sessionId, { question, chosen: labelFor(question, isRight) }, bank.exists),
      ),
  };
  await rig.launch();
  return rig;
}
