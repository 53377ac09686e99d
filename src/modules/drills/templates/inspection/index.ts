import type { Template } from '../../template';
import { clampTemplate } from './clamp';
import { dialTemplates } from './dials';
import { insulationLimitTemplates } from './insulationLimits';
import { insulationSetupTemplates } from './insulationSetup';
import { meterHookupTemplates } from './meterHookups';
import { multimeterTemplates } from './multimeter';
import { probeTemplate } from './probes';
import { testResultTemplates } from './testResults';
import { threeWireTemplates } from './threeWire';

export const inspectionTemplates: Template[] = [
  ...multimeterTemplates,
  ...threeWireTemplates,
  ...insulationLimitTemplates,
  ...insulationSetupTemplates,
  ...testResultTemplates,
  probeTemplate,
  clampTemplate,
  ...meterHookupTemplates,
  ...dialTemplates,
];
