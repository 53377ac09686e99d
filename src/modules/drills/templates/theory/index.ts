import type { Template } from '../../template';
import { seriesFormulas } from './ac/formulas';
import { frequencies } from './ac/frequency';
import { phases } from './ac/phase';
import { powers } from './ac/power';
import { powerFactors } from './ac/powerFactor';
import { ratedLoads } from './ac/ratedLoad';
import { seriesCircuits } from './ac/seriesVoltage';
import { branchReadings } from './dc/branchReadings';
import { combinedResistance } from './dc/combinedResistance';
import { meterReadings } from './dc/meterReadings';
import { ohmPower } from './dc/ohmPower';
import { potentialDifferences } from './dc/potentialDifference';
import { terminalVoltage } from './dc/terminalVoltage';
import { contacts } from './heat/contact';
import { heaters } from './heat/heater';
import { waterHeating } from './heat/water';
import { deltaLoads } from './threePhase/delta';
import { balancedFormulas } from './threePhase/formulas';
import { motors } from './threePhase/motor';
import { openLines } from './threePhase/openLine';
import { starLoads } from './threePhase/star';
import { wireComparisons } from './wire/comparison';
import { nearestWire } from './wire/nearest';
import { resistivity } from './wire/resistivity';

export const theoryTemplates: Template[] = [
  ...ohmPower,
  combinedResistance,
  terminalVoltage,
  ...branchReadings,
  ...meterReadings,
  ...potentialDifferences,
  ...wireComparisons,
  nearestWire,
  ...resistivity,
  ...heaters,
  ...contacts,
  ...waterHeating,
  ...phases,
  ...frequencies,
  ...seriesCircuits,
  ...powers,
  ...powerFactors,
  ...ratedLoads,
  ...seriesFormulas,
  ...starLoads,
  ...deltaLoads,
  ...balancedFormulas,
  ...motors,
  ...openLines,
];
