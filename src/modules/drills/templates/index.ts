import type { Template } from '../template';
import { diagramTemplates } from './diagram';
import { distributionTemplates } from './distribution';
import { equipmentTemplates } from './equipment';
import { inspectionTemplates } from './inspection';
import { installationTemplates } from './installation';
import { lawTemplates } from './law';
import { planObjectTemplates } from './planObjects';
import { rearWiringTemplates } from './rearWiring';
import { theoryTemplates } from './theory';
import { wiringTemplates } from './wiring';

export const TEMPLATES: Template[] = [
  ...theoryTemplates,
  ...distributionTemplates,
  ...equipmentTemplates,
  ...installationTemplates,
  ...inspectionTemplates,
  ...lawTemplates,
  ...diagramTemplates,
  ...wiringTemplates,
  ...rearWiringTemplates,
  ...planObjectTemplates,
];
