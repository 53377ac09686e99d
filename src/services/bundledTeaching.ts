import { createTeaching } from '../modules/teaching';

export const teaching = createTeaching(
  require('../../assets/course/course.json'),
  require('../../assets/course/skills.json'),
);
