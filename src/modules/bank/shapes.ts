import * as v from 'valibot';
import { EXAM_NUMBERS, LABELS, PAPER_LENGTH, TOPICS } from './types';

const words = v.pipe(v.string(), v.nonEmpty());
const optionalText = v.optional(v.string());
const region = v.object({ x: v.number(), y: v.number(), width: v.number(), height: v.number() });

export const questionShape = v.object({
  id: words,
  topic: v.picklist(TOPICS),
  skill: optionalText,
  member: optionalText,
  stem: words,
  stemImage: optionalText,
  stemImageAlt: optionalText,
  plan: v.optional(v.object({ sheet: words, focus: region, overlay: optionalText })),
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

const bankQuestionShape = v.object({
  ...questionShape.entries,
  examNo: v.picklist(EXAM_NUMBERS),
  number: v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(PAPER_LENGTH)),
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

export const bankShape = v.object({
  dataVersion: words,
  lawDate: v.optional(v.pipe(v.string(), v.isoDate())),
  questions: v.array(bankQuestionShape),
  sheets: v.optional(v.array(sheetShape)),
});
