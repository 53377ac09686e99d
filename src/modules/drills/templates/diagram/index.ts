import type { Template } from '../../template';
import { bellSupply, bellWire } from './bellCircuit';
import { breakerElements, breakerRating } from './branchBreaker';
import { earthClass, earthResistance, earthWire } from './earthing';
import { entranceSwitch, entranceSwitchCases } from './entranceSwitch';
import { symbolsUnder } from './families';
import type { SymbolReader, SymbolSkill } from './families';
import { insulationLimit, voltageAndInsulation } from './insulation';
import { planTemplate } from './onPlan';
import { burialDepth, buriedWire, lampCord } from './permittedWire';
import { metering, protection } from './purposes';
import { bladePattern, blankedFeature, featureMeaning, mounting, rating } from './receptacles';
import { conduitKind, conduitSize, lineStyle, wireKind, wireSize } from './runs';
import { serviceHeight, serviceMethod } from './service';
import { blankedSuffix, suffixNumber } from './suffixes';
import { blankedSymbol, symbolName, symbolUse } from './symbols';

const symbolTemplates = (skill: SymbolSkill, forms: Record<string, SymbolReader[]>) =>
  Object.entries(forms).map(([form, readers]) =>
    planTemplate(skill, form, symbolsUnder(skill, readers)),
  );

const name = [symbolName];
const meaning = [symbolUse, protection, suffixNumber];
const blank = [blankedSymbol, blankedSuffix];

export const diagramTemplates: Template[] = [
  ...symbolTemplates('symbol-switch', { name, meaning, blank }),
  ...symbolTemplates('symbol-luminaire', { name: [symbolName, suffixNumber], blank }),
  ...symbolTemplates('symbol-breaker', { name, meaning, blank }),
  ...symbolTemplates('symbol-motor-control', { name, meaning, blank }),
  ...symbolTemplates('symbol-remote-control', { name, meaning, blank }),
  ...symbolTemplates('symbol-appliance', { name: [symbolName, metering], blank }),
  ...symbolTemplates('symbol-box', { name, blank }),
  ...symbolTemplates('symbol-line-style', { end: name }),
  planTemplate('symbol-line-style', 'name', lineStyle),
  planTemplate('symbol-cable', 'name', wireKind),
  planTemplate('symbol-cable', 'size', wireSize),
  planTemplate('symbol-conduit', 'name', conduitKind),
  planTemplate('symbol-conduit', 'size', conduitSize),
  planTemplate('symbol-receptacle', 'reading', mounting, rating),
  planTemplate('symbol-receptacle', 'meaning', featureMeaning),
  planTemplate('symbol-receptacle', 'blank', blankedFeature),
  planTemplate('receptacle-blade-pattern', 'face', bladePattern),
  planTemplate('plan-earthing', 'ohms', earthResistance),
  planTemplate('plan-earthing', 'class', earthClass),
  planTemplate('plan-earthing', 'wire', earthWire),
  planTemplate('plan-insulation-limit', 'megohms', insulationLimit),
  planTemplate('plan-insulation-limit', 'pair', voltageAndInsulation),
  planTemplate('plan-bell-circuit', 'supply', bellSupply),
  planTemplate('plan-bell-circuit', 'wire', bellWire),
  planTemplate('plan-branch-breaker', 'rating', breakerRating),
  planTemplate('plan-branch-breaker', 'elements', breakerElements),
  planTemplate('plan-entrance-switch', 'limits', entranceSwitch),
  entranceSwitchCases,
  planTemplate('plan-permitted-wire', 'buried', buriedWire, burialDepth),
  planTemplate('plan-permitted-wire', 'cord', lampCord),
  planTemplate('plan-service-method', 'wall', serviceMethod),
  planTemplate('plan-service-height', 'drop', serviceHeight),
];
