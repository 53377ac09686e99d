import { imagesOf, isDrawing } from '../../src/modules/bank';
import type { Question } from '../../src/modules/bank';

const present = (texts: (string | undefined)[]) => texts.filter(text => !!text) as string[];

export const letteringOf = (svg: string) => svg.replace(/<[^>]*>/g, '');

/** Every piece of text that a question shows outside its figures. */
export const wordsOfQuestion = ({ stem, choices, explanation, source }: Question) =>
  present([
    stem,
    ...choices.flatMap(choice => [choice.text, choice.name, choice.reason]),
    explanation,
    source,
  ]);

export const letteringOfQuestion = (question: Question) =>
  imagesOf(question).filter(isDrawing).map(letteringOf);
