import type { ImageRef, PlanSheet, TopicId } from '../bank';
import type { Plan } from '../plan';

export const SKILL_KINDS = ['calc', 'recall', 'picture', 'symbol', 'wiring'] as const;

/** One thing that the exam tests. */
export interface Skill {
  id: string;
  topic: TopicId;
  kind: (typeof SKILL_KINDS)[number];
  name: { ja: string; en: string };
  /** The question numbers at which it is asked. */
  slots: number[];
  /** How many of a real paper's 50 questions test it, on average. */
  marks: number;
  /** Skills to learn first. */
  needs: string[];
  /** The facts, pictures or kinds of problem that its drill asks. */
  members: string[];
}

export interface Figure {
  image: ImageRef;
  /** What a screen reader says. It never gives an answer away. */
  alt: string;
}

export interface Table {
  head: string[];
  rows: string[][];
}

/** An entry of the picture book. Its id is also the key of its image. */
export interface Item {
  id: string;
  kind: 'picture' | 'symbol';
  /** The heading that it is listed under. */
  family: string;
  name: string;
  /** Readings and trade names, for search. */
  aliases: string[];
  use: string;
  /** What is seen, in words that do not name it. */
  look: string;
  /** How to tell it from its look-alikes. */
  clue: string;
  lookAlikes: string[];
  /** Of a symbol: every picture that it can stand for. */
  objects: string[];
}

export interface Note {
  rule: string;
  tables: Table[];
  figures: Figure[];
  /** Picture-book entries to show with their names. */
  items: string[];
  why: string;
  example: { text: string; figure?: Figure; working: string[] };
  trap: string;
  source: string;
}

/** One fact, put so that it holds (`yes`) and with one thing changed (`no`). */
export interface Statement {
  id: string;
  yes: string[];
  no: string[];
  why: string;
  source?: string;
}

export interface StatementSet {
  /** The stem that wants the one choice that holds, and the stem that wants the one that fails. */
  askYes?: string;
  askNo?: string;
  remember: string;
  source: string;
  statements: Statement[];
}

/** A direct question, with more wrong choices than one asking shows. */
export interface Quiz {
  id: string;
  stem: string;
  figure?: Figure;
  key: Option;
  wrong: Option[];
  point: string;
  working: string[];
  remember: string;
  explanationFigure?: Figure;
  source: string;
}

/** A choice that has no label yet. */
export interface Option {
  text?: string;
  figure?: Figure;
  /** What the figure shows, told once the question is answered. */
  name?: string;
  reason: string;
  /** When every option has one, the choices are set in ascending order of it. */
  rank?: number;
}

export interface Lesson {
  skill: string;
  /** Readings and other words that should find the note. */
  keywords: string[];
  note: Note;
  statementSets: StatementSet[];
  quizzes: Quiz[];
  /** Pictures and symbols that the drill asks. */
  items: string[];
}

export interface Glossary {
  readings: Record<string, string>;
  tradeNames: Record<string, string[]>;
}

/** Everything that is taught beside the three exams. */
export interface Course {
  lessons: Lesson[];
  items: Item[];
  plans: Plan[];
  sheets: PlanSheet[];
  glossary: Glossary;
}
