import type { Lesson } from '../course';
import type { Random } from '../random';
import type { Draft } from './draft';
import { askItem } from './items';
import { askings, askStatement } from './statements';
import type { Setting } from './template';
import { TEMPLATES } from './templates';

/** Makes questions on one member of a skill: a kind of problem, a fact or a picture. */
export interface Maker {
  member: string;
  /** A template stands for many questions, so a drill turns to it more often. */
  weight: number;
  make(random: Random, setting: Setting): Draft | undefined;
}

const TEMPLATE_WEIGHT = 6;

export function makersOf({ skill, statementSets, quizzes, items }: Lesson): Maker[] {
  const single = (member: string, make: Maker['make']): Maker => ({ member, weight: 1, make });
  return [
    ...TEMPLATES.filter(template => template.skill === skill).map(template => ({
      member: template.id,
      weight: TEMPLATE_WEIGHT,
      make: template.fresh,
    })),
    ...statementSets.flatMap(set =>
      set.statements
        .filter(statement => askings(set, statement).length)
        .map(statement => single(statement.id, random => askStatement(set, statement, random))),
    ),
    ...quizzes.map(quiz =>
      single(quiz.id, random => ({ ...quiz, wrong: random.shuffle(quiz.wrong) })),
    ),
    ...items.map(id => single(id, (random, setting) => askItem(setting.item(id), random, setting))),
  ];
}
