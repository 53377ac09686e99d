export const LABELS = ['イ', 'ロ', 'ハ', 'ニ'] as const;
export type Label = (typeof LABELS)[number];

export const TOPICS = [
  'theory',
  'distribution',
  'equipment',
  'installation',
  'inspection',
  'law',
  'diagram',
] as const;
export type TopicId = (typeof TOPICS)[number];

export const EXAM_NUMBERS = [1, 2, 3] as const;
export type ExamNo = (typeof EXAM_NUMBERS)[number];

export const PAPER_LENGTH = 50;
export const FIRST_PLAN_QUESTION = 31;

/** The key of a bundled PNG or, in a generated question, a whole SVG document. */
export type ImageRef = string;

export interface Region {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface Choice {
  label: Label;
  text: string;
  image?: ImageRef;
  imageAlt?: string;
  /** What the picture shows. Hidden until the question is answered. */
  name?: string;
  reason?: string;
}

/** The part of a wiring plan that a question is about, in the plan's own units. */
export interface PlanView {
  sheet: string;
  focus: Region;
  /** An SVG document the size of `focus`, for a callout that the sheet does not print. */
  overlay?: string;
}

export interface Question {
  id: string;
  topic: TopicId;
  skill?: string;
  /** Which fact, picture or kind of problem within the skill is asked. */
  member?: string;
  stem: string;
  stemImage?: ImageRef;
  stemImageAlt?: string;
  plan?: PlanView;
  choices: Choice[];
  /** The choices ascend, so they are never shuffled. */
  ordered?: boolean;
  correct: Label;
  /** Up to three paragraphs: the point, the working (a step a line) and what to remember. */
  explanation: string;
  explanationImage?: ImageRef;
  explanationImageAlt?: string;
  /** The circuit behind a 複線図 question. The wiring module reads it. */
  wiring?: unknown;
  source?: string;
}

export interface BankQuestion extends Question {
  examNo: ExamNo;
  number: number;
}

/** A wiring plan as the app shows it: tiles, with a smaller copy of the whole. */
export interface PlanSheet {
  id: string;
  title: string;
  description: string;
  width: number;
  height: number;
  notes: string[];
  /** Where the 分電盤結線図 is. */
  board: Region;
  overview: string;
  tiles: (Region & { image: string })[];
}

export interface QuestionBank {
  dataVersion: string;
  /** The day as of which the questions follow the law. */
  lawDate?: string;
  questions: BankQuestion[];
  sheets?: PlanSheet[];
}
