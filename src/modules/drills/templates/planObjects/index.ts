import type { Template } from '../../template';
import { gearTemplates } from './gear';
import { pickInstrument } from './instruments';
import { jointingTemplates } from './jointing';
import { mountingTemplates } from './mounting';
import { pickBreaker } from './pickBreaker';
import { pickReceptacle } from './pickReceptacle';
import { pickTemplates } from './picks';
import { deviceSurveys } from './surveyDevices';
import { gearSurveys } from './surveyGear';
import { surveyPairs } from './surveyPairs';

/**
 * The plan questions whose choices are pictures. The givens list four `choices`; which of them is
 * the key, and whether the stem is negative, is worked out from the plan.
 */
export const planObjectTemplates: Template[] = [
  ...pickTemplates,
  pickReceptacle,
  pickBreaker,
  pickInstrument,
  ...gearTemplates,
  ...mountingTemplates,
  ...jointingTemplates,
  ...deviceSurveys,
  ...gearSurveys,
  surveyPairs,
];
