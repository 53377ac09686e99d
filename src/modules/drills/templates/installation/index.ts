import type { Template } from '../../template';
import { boardPolesTemplate } from './boardPoles';
import { contactProtectionTemplates } from './contactProtection';
import { dimensionTemplates } from './dimensions';
import { dwellingApplianceTemplate } from './dwellingAppliance';
import { earthingOmissionTemplates } from './earthingOmission';
import { earthingWorkTemplates } from './earthingWork';
import { hazardTemplates } from './hazards';
import { leakageBreakerTemplates } from './leakageBreakerOmission';
import { lineSymbolTemplates } from './lineSymbols';
import { magneticBalanceTemplate } from './magneticBalance';
import { outsideWallTemplates } from './outsideWalls';
import { pilotLampTemplates } from './pilotLamp';
import { placeTemplates } from './places';
import { sleeveTemplates } from './sleeves';
import { tapingTemplates } from './taping';

export const installationTemplates: Template[] = [
  ...tapingTemplates,
  ...sleeveTemplates,
  ...placeTemplates,
  ...hazardTemplates,
  ...outsideWallTemplates,
  ...dimensionTemplates,
  ...contactProtectionTemplates,
  ...earthingWorkTemplates,
  ...earthingOmissionTemplates,
  ...leakageBreakerTemplates,
  ...pilotLampTemplates,
  ...lineSymbolTemplates,
  dwellingApplianceTemplate,
  boardPolesTemplate,
  magneticBalanceTemplate,
];
