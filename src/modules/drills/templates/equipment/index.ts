import type { Template } from '../../template';
import { cordTemplates } from './cords';
import { motorSpeedTemplates } from './motorSpeed';
import { receptacleTemplate } from './receptacles';
import { starStartTemplate } from './starDelta';
import { temperatureTemplates } from './temperatures';
import { toolPairTemplates } from './toolPairs';
import { toolPurposeTemplates } from './toolPurposes';
import { toolSetTemplates } from './toolSets';
import { tripTimeTemplates } from './tripTimes';
import { wireTemplates } from './wires';

export const equipmentTemplates: Template[] = [
  ...wireTemplates,
  receptacleTemplate,
  ...temperatureTemplates,
  ...cordTemplates,
  ...toolPairTemplates,
  ...toolSetTemplates,
  ...toolPurposeTemplates,
  ...motorSpeedTemplates,
  starStartTemplate,
  ...tripTimeTemplates,
];
