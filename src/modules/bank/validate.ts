import * as v from 'valibot';
import { imagesOf } from './question';
import { EXAM_NUMBERS, LABELS, PAPER_LENGTH, TOPICS } from './types';
import type { BankQuestion, QuestionBank } from './types';

export type BankCheck = { ok: true; bank: QuestionBank } | { ok: false; faults: string[] };

const words = v.pipe(v.string(), v.nonEmpty());
const optionalText = v.optional(v.string());
const region = v.object({ x: v.number(), y: v.number(), width: v.number(), height: v.number() });

const questionShape = v.object({
  id: words,
  examNo: v.picklist(EXAM_NUMBERS),
  number: v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(PAPER_LENGTH)),
  topic: v.picklist(TOPICS),
  skill: optionalText,
  member: optionalText,
  stem: words,
  stemImage: optionalText,
  stemImageAlt: optionalText,
  plan: v.optional(v.object({ sheet: words, focus: region })),
  choices: v.pipe(
    v.array(
      v.object({
        label: v.picklist(LABELS),
        text: v.string(),
        image: optionalText,
        imageAlt: optionalText,
        name: optionalText,
        reason: optionalText,
      }),
    ),
    v.length(LABELS.length),
  ),
  ordered: v.optional(v.boolean()),
  correct: v.picklist(LABELS),
  explanation: words,
  explanationImage: optionalText,
  explanationImageAlt: optionalText,
  wiring: v.optional(v.unknown()),
  source: optionalText,
});

const sheetShape = v.object({
  id: words,
  title: words,
  description: words,
  width: v.number(),
  height: v.number(),
  notes: v.array(words),
  board: region,
  overview: words,
  tiles: v.array(v.object({ ...region.entries, image: words })),
});

const bankShape = v.object({
  dataVersion: words,
  lawDate: optionalText,
  questions: v.array(questionShape),
  sheets: v.optional(v.array(sheetShape)),
});

const repeated = <T>(values: T[]) => values.filter((value, at) => values.indexOf(value) !== at);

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

/** Nothing is graded unless this passes. Four distinct known labels always include `correct`. */
export function checkBank(data: unknown, hasImage: (key: string) => boolean): BankCheck {
  const parsed = v.safeParse(bankShape, data);
  if (!parsed.success) {
    const faults = parsed.issues.map(issue => `${v.getDotPath(issue) ?? 'bank'}: ${issue.message}`);
    return { ok: false, faults };
  }
  const bank: QuestionBank = parsed.output;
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
