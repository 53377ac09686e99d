import type { Template } from '../../template';

export const equipmentTemplates: Template[] = [];
