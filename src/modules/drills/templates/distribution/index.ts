import type { Template } from '../../template';

export const distributionTemplates: Template[] = [];
