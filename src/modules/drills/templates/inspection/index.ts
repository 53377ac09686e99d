import type { Template } from '../../template';

export const inspectionTemplates: Template[] = [];
