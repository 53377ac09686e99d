import type { Template } from '../../template';

export const wiringTemplates: Template[] = [];
