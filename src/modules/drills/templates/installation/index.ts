import type { Template } from '../../template';

export const installationTemplates: Template[] = [];
