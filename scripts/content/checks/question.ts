import { imagesOf } from '../../../src/modules/bank';
import type { Question } from '../../../src/modules/bank';
import { letteringOfQuestion, wordsOfQuestion } from '../words';
import { broken, glyphFaults, proseFaults } from './rules';

const NAMES_A_LABEL = /(選択肢|正解は|答えは)\s*[イロハニ](?![ァ-ー])|(^|[，。\s])[イロハニ]．/;

const distinct = (values: unknown[]) => new Set(values).size === values.length;

function ascends({ choices }: Question): boolean {
  const values = choices.map(({ text }) => (text ? Number(text.replace(/\s/g, '')) : NaN));
  return values.some(Number.isNaN) || values.every((value, at) => value > (values[at - 1] ?? -1));
}

/** What must hold of any question, in an exam or from a drill. */
export function questionFaults(question: Question): string[] {
  const { stem, choices, explanation, topic } = question;
  const teaching = [explanation, ...choices.map(choice => choice.reason)].join('\n');
  const undescribed =
    (question.stemImage && !question.stemImageAlt) ||
    (question.explanationImage && !question.explanationImageAlt) ||
    choices.some(choice => choice.image && !choice.imageAlt);
  return [
    ...wordsOfQuestion(question).flatMap(proseFaults),
    ...letteringOfQuestion(question).flatMap(glyphFaults),
    ...broken(
      !stem.includes('は。') && 'the stem must ask with は。',
      !distinct(choices.map(({ text, image }) => `${text}${image}`)) && 'two choices are the same',
      choices.some(({ text, image }) => !text && !image) && 'a choice is empty',
      choices.some(({ reason }) => !reason) && 'a choice has no reason',
      !distinct(choices.map(({ reason }) => reason)) && 'two choices share one reason',
      choices.some(({ image, name }) => image && !name) && 'a picture choice has no name',
      !ascends(question) && 'numeric choices must ascend',
      undescribed && 'a figure has no description',
      imagesOf(question).some(image => /NaN|undefined/.test(image)) && 'a figure holds NaN',
      NAMES_A_LABEL.test(teaching) && 'a choice is named by its label, and labels move',
      (topic === 'law' || topic === 'installation') && !question.source && 'it cites no source',
    ),
  ];
}
