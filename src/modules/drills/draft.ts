import { joinExplanation, LABELS } from '../bank';
import type { PlanView, Question } from '../bank';
import type { Option, Quiz } from '../course';

/**
 * A question before its choices are placed. `wrong` holds three options or more, likeliest
 * mistake first; ranked options should lie on both sides of the key, so that it can stand anywhere.
 */
export interface Draft extends Omit<Quiz, 'id' | 'source'> {
  source?: string;
  plan?: PlanView;
  wiring?: unknown;
}

type Identity = Pick<Question, 'id' | 'topic' | 'skill' | 'member'>;

const WRONG_COUNT = LABELS.length - 1;

const face = (option: Option) => `${option.text ?? ''}${option.figure?.image ?? ''}`;
const rankOf = (option: Option) => option.rank ?? 0;

function distinctWrong({ key, wrong }: Draft): Option[] {
  const faces = [key, ...wrong].map(face);
  return wrong.filter((option, at) => faces.indexOf(face(option)) === at + 1);
}

function ascending(key: Option, wrong: Option[], position: number): Option[] {
  const below = wrong.filter(option => rankOf(option) < rankOf(key));
  const above = wrong.filter(option => rankOf(option) >= rankOf(key));
  const belowCount = Math.max(Math.min(position, below.length), WRONG_COUNT - above.length);
  return [...below.slice(0, belowCount), key, ...above.slice(0, WRONG_COUNT - belowCount)].sort(
    (a, b) => rankOf(a) - rankOf(b),
  );
}

/** Puts the key at `position` (0 is イ), or as near to it as ascending choices allow. */
export function compose(draft: Draft, identity: Identity, position: number): Question {
  const { key, figure, explanationFigure } = draft;
  const wrong = distinctWrong(draft);
  if (wrong.length < WRONG_COUNT) {
    throw new Error(`Only ${wrong.length} distinct wrong choices for: ${draft.stem}`);
  }
  const ordered = [key, ...wrong].every(option => option.rank !== undefined);
  const options = ordered
    ? ascending(key, wrong, position)
    : [...wrong.slice(0, position), key, ...wrong.slice(position, WRONG_COUNT)];
  const labelled = LABELS.map((label, at) => ({ label, option: options[at] ?? key }));

  return {
    ...identity,
    stem: draft.stem,
    stemImage: figure?.image,
    stemImageAlt: figure?.alt,
    plan: draft.plan,
    choices: labelled.map(({ label, option }) => ({
      label,
      text: option.text ?? '',
      image: option.figure?.image,
      imageAlt: option.figure?.alt,
      name: option.name,
      reason: option.reason,
    })),
    ordered: ordered || undefined,
    correct: labelled.reduce((found, next) => (next.option === key ? next : found)).label,
    explanation: joinExplanation(draft),
    explanationImage: explanationFigure?.image,
    explanationImageAlt: explanationFigure?.alt,
    wiring: draft.wiring,
    source: draft.source,
  };
}
