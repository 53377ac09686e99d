import type { ExamNo, Label, Question } from '../bank';
import type { Day } from '../clock';
import type { SkillMemory } from '../coach';

export const RUN_MODES = [
  'exam',
  'review',
  'bookmarks',
  /** One question, from Try again or from an explanation. */
  'single',
  'drill',
  'trainer',
  'drillReview',
  'drillBookmarks',
  'study',
  /** 実力テスト: a timed sitting on a generated paper. */
  'trial',
] as const;
type RunMode = (typeof RUN_MODES)[number];

export const SESSION_STATUSES = ['in_progress', 'finished', 'abandoned'] as const;

/** A timed sitting's paper as it stands. Marks become Answers when it is handed in. */
export interface AnswerSheet {
  remainingMs: number;
  marks: Record<string, Label>;
  flagged: string[];
}

export interface Session {
  id: string;
  mode: RunMode;
  examNo?: ExamNo;
  /** The skill of a drill, the level of the trainer or the focus of a study run. */
  subject?: string;
  questionIds: string[];
  currentIndex: number;
  status: (typeof SESSION_STATUSES)[number];
  startedAt: string;
  finishedAt?: string;
  score?: number;
  sheet?: AnswerSheet;
}

export interface Answer {
  id: string;
  sessionId: string;
  questionId: string;
  chosen: Label;
  isCorrect: boolean;
  /** Right, but marked as a guess. */
  isUnsure: boolean;
  answeredAt: string;
}

export interface LastAnswer {
  questionId: string;
  lastResult: 'correct' | 'wrong';
  lastChosen: Label;
  updatedAt: string;
}

/** Kept for bank questions only, so that drills leave the exams' counts alone. */
export interface QuestionStatus extends LastAnswer {
  timesAnswered: number;
  timesCorrect: number;
}

export interface Bookmark {
  questionId: string;
  createdAt: string;
}

export interface SkillStatus {
  skill: string;
  drillAnswered: number;
  drillCorrect: number;
  memory: SkillMemory;
}

export interface StudyDay {
  day: Day;
  answered: number;
}

export const FONT_SCALES = [1, 1.15, 1.3] as const;
export const LANGUAGE_CHOICES = ['system', 'ja', 'en'] as const;

export interface Settings {
  fontScale: (typeof FONT_SCALES)[number];
  language: (typeof LANGUAGE_CHOICES)[number];
  examDate?: Day;
}

export interface Run {
  session: Session;
  /** By question id. */
  answers: Record<string, Answer>;
}

/** A finished paper: a mock exam or, with no `examNo`, a 実力テスト. */
export interface Sitting {
  id: string;
  examNo?: ExamNo;
  finishedAt: string;
  score: number;
}

/** What the screens show, held in memory. Past answers stay in the database. */
export interface Progress {
  settings: Settings;
  /** Unfinished runs, and those that ended since the app started, by session id. */
  runs: Record<string, Run>;
  sittings: Sitting[];
  statuses: Record<string, QuestionStatus>;
  /** Ids of generated questions that were last answered wrongly, newest first. */
  drillMistakes: string[];
  /** Of generated questions, only those answered since the app started. */
  drillAnswers: Record<string, LastAnswer>;
  /** Newest first. */
  bookmarks: Bookmark[];
  skills: Record<string, SkillStatus>;
  days: Record<Day, StudyDay>;
}

/**
 * One step of progress, as whole rows with their new values. Memory and the database take the
 * same rows, and saving them twice leaves the same result as saving them once.
 */
export interface Change {
  /** Everything goes first, but for the generated questions that `bookmarks` names. */
  wipe?: boolean;
  settings?: Settings;
  generated?: Question[];
  sessions?: Session[];
  answers?: Answer[];
  statuses?: QuestionStatus[];
  generatedStatuses?: LastAnswer[];
  bookmarks?: Bookmark[];
  unbookmarked?: string;
  skills?: SkillStatus[];
  days?: StudyDay[];
}

export interface Moment {
  now: Date;
  newId(): string;
}

/** Something that the candidate does. It gives no change when it comes too late, as a double tap does. */
export type Action = (progress: Progress, moment: Moment) => Change | undefined;

export interface StoredQuestion {
  question: Question;
  lastChosen?: Label;
}
