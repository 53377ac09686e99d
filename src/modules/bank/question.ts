import type { BankQuestion, ImageRef, Question } from './types';

interface ExplanationParts {
  point: string;
  working: string[];
  remember?: string;
}

export const isDrawing = (image: ImageRef) => image.startsWith('<svg');

export const isBankQuestion = (question: Question): question is BankQuestion =>
  'examNo' in question;

export function joinExplanation({ point, working, remember }: ExplanationParts): string {
  return [point, working.join('\n'), remember ?? ''].join('\n\n').trimEnd();
}

export function splitExplanation(explanation: string): ExplanationParts {
  const [point = '', ...rest] = explanation.split('\n\n');
  const remember = rest.length > 1 ? rest.pop() : undefined;
  return { point, working: rest.flatMap(text => text.split('\n')).filter(Boolean), remember };
}

export function imagesOf(question: Question): ImageRef[] {
  const { stemImage, explanationImage, choices } = question;
  return [stemImage, explanationImage, ...choices.map(choice => choice.image)].filter(
    image => image !== undefined,
  );
}
