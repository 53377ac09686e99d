import type { Template } from '../../template';

export const theoryTemplates: Template[] = [];
