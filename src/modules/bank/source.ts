import { isGeneratedId } from './identity';
import type { ExamNo, QuestionBank } from './types';

interface BundledImage {
  width: number;
  height: number;
  /** The bundler's handle on the file. It is looked up only when the image is shown. */
  asset(): number;
}

/** A bank as the app is handed it: not yet checked. */
export interface BankSource {
  data: unknown;
  images: Record<string, BundledImage>;
}

/** A checked bank, with the look-ups that screens need. */
export function indexBank(bank: QuestionBank) {
  const byId = new Map(bank.questions.map(question => [question.id, question]));
  return {
    ...bank,
    find: (id: string) => byId.get(id),
    /** A generated question is stored with the records, so it outlives any bank. */
    exists: (id: string) => byId.has(id) || isGeneratedId(id),
    paper: (examNo: ExamNo) => bank.questions.filter(question => question.examNo === examNo),
  };
}

export type Bank = ReturnType<typeof indexBank>;
