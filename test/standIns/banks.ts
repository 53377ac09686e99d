import { EXAM_NUMBERS, LABELS, PAPER_LENGTH } from '../../src/modules/bank';
import type { BankQuestion, ExamNo, QuestionBank } from '../../src/modules/bank';
import { topicOfSlot } from '../../src/modules/course';

const plainQuestion = (examNo: ExamNo, number: number): BankQuestion => ({
  id: `m${examNo}-q${number}`,
  examNo,
  number,
  topic: topicOfSlot(number) ?? 'diagram',
  stem: `第${examNo}回の問${number}の答えは。`,
  choices: LABELS.map((label, at) => ({ label, text: `答え${at + 1}` })),
  correct: LABELS[(examNo + number) % LABELS.length] ?? 'イ',
  explanation: `第${examNo}回の問${number}の解説。`,
});

/** The smallest valid bank: the required fields, and no figures. */
export const plainBank = (): QuestionBank => ({
  dataVersion: 'plain',
  questions: EXAM_NUMBERS.flatMap(examNo =>
    Array.from({ length: PAPER_LENGTH }, (_, at) => plainQuestion(examNo, at + 1)),
  ),
});

const edited = (bank: QuestionBank, ids: string[], edit: (question: BankQuestion) => object) => ({
  ...bank,
  questions: bank.questions.map(one => (ids.includes(one.id) ? { ...one, ...edit(one) } : one)),
});

/** One question's `correct` is not among its labels. */
export const withBadKey = (bank: QuestionBank) =>
  edited(bank, ['m2-q7'], () => ({ correct: 'ホ' }));

/** A newer bank, in which other questions have taken these ones' places. */
export const withDropped = (bank: QuestionBank, ids: string[]) =>
  edited(bank, ids, ({ id }) => ({ id: `${id}-new` }));
