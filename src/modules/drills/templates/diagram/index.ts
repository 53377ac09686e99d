import type { Template } from '../../template';

export const diagramTemplates: Template[] = [];
