import * as v from 'valibot';
import { repeated } from '../lists';
import { imagesOf } from './question';
import { bankShape } from './shapes';
import { EXAM_NUMBERS, LABELS, PAPER_LENGTH } from './types';
import type { BankQuestion, QuestionBank } from './types';

type BankCheck = { ok: true; bank: QuestionBank } | { ok: false; faults: string[] };

function examFaults(questions: BankQuestion[]): string[] {
  return EXAM_NUMBERS.flatMap(examNo => {
    const numbers = questions.filter(one => one.examNo === examNo).map(one => one.number);
    return [
      ...(numbers.length === PAPER_LENGTH
        ? []
        : [`exam ${examNo}: ${numbers.length} questions, not ${PAPER_LENGTH}`]),
      ...repeated(numbers).map(number => `exam ${examNo}: number ${number} is used twice`),
    ];
  });
}

function referenceFaults({ questions, sheets = [] }: QuestionBank, has: (key: string) => boolean) {
  const missing = (owner: string, keys: string[]) =>
    keys.filter(key => !has(key)).map(key => `${owner}: image ${key} is missing`);
  return [
    ...questions.flatMap(question => missing(question.id, imagesOf(question))),
    ...sheets.flatMap(({ id, overview, tiles }) =>
      missing(id, [overview, ...tiles.map(tile => tile.image)]),
    ),
    ...questions
      .filter(({ plan }) => plan && !sheets.some(sheet => sheet.id === plan.sheet))
      .map(({ id }) => `${id}: its plan is missing`),
  ];
}

const inPaperOrder = (questions: BankQuestion[]) =>
  questions
    .map(question => ({
      ...question,
      choices: [...question.choices].sort(
        (a, b) => LABELS.indexOf(a.label) - LABELS.indexOf(b.label),
      ),
    }))
    .sort((a, b) => a.examNo - b.examNo || a.number - b.number);

/** Nothing is graded unless this passes. Four distinct known labels always include `correct`. */
export function checkBank(data: unknown, hasImage: (key: string) => boolean): BankCheck {
  const parsed = v.safeParse(bankShape, data);
  if (!parsed.success) {
    const faults = parsed.issues.map(issue => `${v.getDotPath(issue) ?? 'bank'}: ${issue.message}`);
    return { ok: false, faults };
  }
  const bank = { ...parsed.output, questions: inPaperOrder(parsed.output.questions) };
  const faults = [
    ...examFaults(bank.questions),
    ...repeated(bank.questions.map(({ id }) => id)).map(id => `${id}: the id is used twice`),
    ...bank.questions.flatMap(({ id, choices }) =>
      repeated(choices.map(choice => choice.label)).map(label => `${id}: ${label} is used twice`),
    ),
    ...referenceFaults(bank, hasImage),
  ];
  return faults.length ? { ok: false, faults } : { ok: true, bank };
}
