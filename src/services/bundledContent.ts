import { images } from '../../assets/figures';
import type { BankSource } from '../modules/bank';
import type { CourseSource } from '../modules/teaching';

// `require`, so that the compiler does not infer types from megabytes of data.
export const bundledBank: BankSource = {
  data: require('../../assets/bank/questions.json'),
  images,
};

export const bundledCourse: CourseSource = {
  skills: require('../../assets/course/skills.json'),
  load: async () => (await import('./bundledTeaching')).teaching,
};
