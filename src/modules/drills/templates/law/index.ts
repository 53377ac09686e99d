import type { Template } from '../../template';

export const lawTemplates: Template[] = [];
