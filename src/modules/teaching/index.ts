import type { Question } from '../bank';
import type { Course, Skill } from '../course';
import { createGenerator, itemFinder } from '../drills';
import type { RunKind } from '../exam';
import { createSearch } from '../search';
import * as trainer from '../trainer';
import { documentsOf } from './documents';
import type { Found } from './documents';
import { questionsFor } from './questionsFor';
import type { Occasion } from './questionsFor';

export type { Found };

/** The course with everything that makes questions from it. It is large, and loads after start-up. */
export function createTeaching(course: Course, skills: readonly Skill[]) {
  const sources = { skills, generator: createGenerator(course), plans: course.plans };
  let search: ((query: string) => Found[]) | undefined;
  return {
    ...course,
    trainer,
    item: itemFinder(course.items),
    questionsFor: (kind: RunKind, occasion: Occasion) =>
      questionsFor(kind, { ...sources, ...occasion }),
    searchWith: (bank: readonly Question[]) =>
      (search ??= createSearch(documentsOf(course, skills, bank), course.glossary)),
  };
}

export type Teaching = ReturnType<typeof createTeaching>;

export interface CourseSource {
  skills: readonly Skill[];
  load(): Promise<Teaching>;
}
