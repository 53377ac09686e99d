import type { Day } from '../clock';
import type { Skill } from '../course';
import type { SkillMemory } from './memory';

export interface Learner {
  skills: readonly Skill[];
  /** By skill id. A skill that has none is unmet. */
  statuses: Record<string, { memory: SkillMemory } | undefined>;
  now: Date;
  examDate?: Day;
  answeredToday: number;
}

export const memoriesOf = ({ skills, statuses }: Learner) =>
  skills.map(({ id }) => statuses[id]?.memory).filter(memory => memory !== undefined);
