import { dayOf } from '../clock';
import type { Learner } from '../coach';
import type { Skill } from '../course';
import type { Progress } from './types';

/** The candidate as the coach sees them. */
export const learnerOf = (progress: Progress, skills: readonly Skill[], now: Date): Learner => ({
  skills,
  now,
  statuses: progress.skills,
  examDate: progress.settings.examDate,
  answeredToday: progress.days[dayOf(now)]?.answered ?? 0,
});
