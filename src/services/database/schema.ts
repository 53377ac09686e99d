import { StorageFault } from '../../modules/records';
import { firstValue, inTransaction } from './sql';
import type { Sql } from './sql';

/** Step n brings a database from version n − 1 to n. A released step never changes. */
export const SCHEMA_STEPS = [
  `CREATE TABLE Session (
     id TEXT PRIMARY KEY NOT NULL,
     mode TEXT NOT NULL,
     examNo INTEGER,
     subject TEXT,
     currentIndex INTEGER NOT NULL,
     status TEXT NOT NULL CHECK (status IN ('in_progress', 'finished', 'abandoned')),
     startedAt TEXT NOT NULL,
     finishedAt TEXT,
     score INTEGER,
     questionIds TEXT NOT NULL,
     sheet TEXT
   );
   CREATE UNIQUE INDEX OneUnfinishedOfAKind ON Session (mode, ifnull(examNo, 0), ifnull(subject, ''))
     WHERE status = 'in_progress';
   CREATE INDEX FinishedPapers ON Session (finishedAt, id, examNo, score)
     WHERE status = 'finished' AND mode IN ('exam', 'trial');

   CREATE TABLE Answer (
     id TEXT PRIMARY KEY NOT NULL,
     sessionId TEXT NOT NULL,
     questionId TEXT NOT NULL,
     chosen TEXT NOT NULL,
     isCorrect INTEGER NOT NULL,
     isUnsure INTEGER NOT NULL,
     answeredAt TEXT NOT NULL,
     UNIQUE (sessionId, questionId)
   );

   CREATE TABLE QuestionStatus (
     questionId TEXT PRIMARY KEY NOT NULL,
     lastResult TEXT NOT NULL CHECK (lastResult IN ('correct', 'wrong')),
     lastChosen TEXT NOT NULL,
     timesAnswered INTEGER NOT NULL,
     timesCorrect INTEGER NOT NULL,
     updatedAt TEXT NOT NULL
   );

   CREATE TABLE Bookmark (questionId TEXT PRIMARY KEY NOT NULL, createdAt TEXT NOT NULL);

   CREATE TABLE Settings (
     id INTEGER PRIMARY KEY CHECK (id = 1),
     fontScale REAL NOT NULL,
     language TEXT NOT NULL,
     examDate TEXT
   );

   CREATE TABLE GeneratedQuestion (id TEXT PRIMARY KEY NOT NULL, question TEXT NOT NULL);

   CREATE TABLE GeneratedStatus (
     questionId TEXT PRIMARY KEY NOT NULL,
     lastResult TEXT NOT NULL CHECK (lastResult IN ('correct', 'wrong')),
     lastChosen TEXT NOT NULL,
     updatedAt TEXT NOT NULL
   );
   CREATE INDEX DrillMistakes ON GeneratedStatus (updatedAt, questionId) WHERE lastResult = 'wrong';

   CREATE TABLE SkillStatus (
     skill TEXT PRIMARY KEY NOT NULL,
     drillAnswered INTEGER NOT NULL,
     drillCorrect INTEGER NOT NULL,
     memory TEXT NOT NULL
   );

   CREATE TABLE StudyDay (day TEXT PRIMARY KEY NOT NULL, answered INTEGER NOT NULL);`,
];

/** Runs the steps that the file lacks, all or none. A file from a newer app is left untouched. */
export async function upgrade(sql: Sql, steps = SCHEMA_STEPS) {
  const version = Number(await firstValue(sql, 'PRAGMA user_version'));
  if (version > steps.length) {
    throw new StorageFault('newer', `Schema ${version}; this app reads up to ${steps.length}`);
  }
  if (version === steps.length) return;
  const script = [...steps.slice(version), `PRAGMA user_version = ${steps.length}`].join(';\n');
  await inTransaction(sql, () => sql.execAsync(script));
}
