import { fingerprint, generatedId, LABELS } from '../bank';
import type { Question } from '../bank';
import { compose } from '../drills';
import { drawnDraft, KINDS, rollProblem } from '../drills/templates/wiring';
import type { Random } from '../random';
import type { Level } from './levels';

const THROWS_PER_QUESTION = 40;

/** Up to `count` different questions on the level's circuits, taking the five kinds in turn. */
export function trainerQuestions(level: Level, count: number, random: Random): Question[] {
  const made = new Map<string, Question>();
  const kinds = random.shuffle(KINDS);
  for (let round = 0; round < count; round++) {
    for (const { ask, skill } of kinds) {
      const wanted = Math.min(count, made.size + 1);
      for (let attempt = 0; attempt < THROWS_PER_QUESTION && made.size < wanted; attempt++) {
        const problem = rollProblem(ask, level.recipe, random);
        if (!problem) continue;
        const identity = { id: '', topic: 'diagram', skill, member: `${skill}-drawn` } as const;
        const question = compose(drawnDraft(problem), identity, random.int(0, LABELS.length - 1));
        const print = fingerprint(question);
        if (!made.has(print)) made.set(print, { ...question, id: generatedId(question) });
      }
    }
  }
  return [...made.values()];
}
