import * as v from 'valibot';
import { EXAM_NUMBERS, LABELS, questionShape } from '../../modules/bank';
import { skillMemoryShape } from '../../modules/coach';
import { FONT_SCALES, LANGUAGE_CHOICES, RUN_MODES, SESSION_STATUSES } from '../../modules/records';
import { defineTable } from './table';

const text = v.string();
const count = v.number();
const label = v.picklist(LABELS);
const truth = v.pipe(
  v.number(),
  v.transform(bit => bit === 1),
);

const json = <T>(shape: v.GenericSchema<unknown, T>) => v.pipe(text, v.parseJson(), shape);

const orNone = <T>(shape: v.GenericSchema<unknown, T>) =>
  v.optional(
    v.pipe(
      v.nullable(shape),
      v.transform(value => value ?? undefined),
    ),
  );

const examNo = orNone(v.picklist(EXAM_NUMBERS));

const lastAnswer = {
  questionId: text,
  lastResult: v.picklist(['correct', 'wrong']),
  lastChosen: label,
  updatedAt: text,
};

export const sessions = defineTable('Session', {
  id: text,
  mode: v.picklist(RUN_MODES),
  examNo,
  subject: orNone(text),
  currentIndex: count,
  status: v.picklist(SESSION_STATUSES),
  startedAt: text,
  finishedAt: orNone(text),
  score: orNone(count),
  questionIds: json(v.array(text)),
  sheet: orNone(
    json(v.object({ remainingMs: count, marks: v.record(text, label), flagged: v.array(text) })),
  ),
});

/** The few columns of a finished paper that the graphs need. */
export const sittings = defineTable('Session', {
  id: text,
  examNo,
  finishedAt: text,
  score: count,
});

export const answers = defineTable('Answer', {
  id: text,
  sessionId: text,
  questionId: text,
  chosen: label,
  isCorrect: truth,
  isUnsure: truth,
  answeredAt: text,
});

export const statuses = defineTable('QuestionStatus', {
  ...lastAnswer,
  timesAnswered: count,
  timesCorrect: count,
});

export const bookmarks = defineTable('Bookmark', { questionId: text, createdAt: text });

export const settings = defineTable('Settings', {
  id: count,
  fontScale: v.picklist(FONT_SCALES),
  language: v.picklist(LANGUAGE_CHOICES),
  examDate: orNone(text),
});

export const generated = defineTable('GeneratedQuestion', {
  id: text,
  question: json(questionShape),
});

export const generatedStatuses = defineTable('GeneratedStatus', lastAnswer);

export const generatedIds = defineTable('GeneratedStatus', { questionId: text });

export const skills = defineTable('SkillStatus', {
  skill: text,
  drillAnswered: count,
  drillCorrect: count,
  memory: json(skillMemoryShape),
});

export const days = defineTable('StudyDay', { day: text, answered: count });
