import type { Template } from '../../template';
import { ampacityTemplates } from './ampacity';
import { branchChainTemplates } from './branchChains';
import { branchLimitTemplate } from './branchLimits';
import { deratingFactorTemplates } from './deratingFactor';
import { dropLimitTemplates } from './dropLimit';
import { feederBreakerTemplates } from './feederBreaker';
import { feederCurrentTemplates } from './feederCurrent';
import { lossComparisonTemplates } from './lossComparison';
import { neutralCurrentTemplates } from './neutralCurrent';
import { openNeutralTemplates } from './openNeutral';
import { severalLoadsTemplates } from './severalLoads';
import { singleLoadTemplates } from './singleLoad';
import { tapRuleTemplates } from './tapRule';
import { threePhaseLineTemplates } from './threePhaseLine';
import { threeWireDropTemplates } from './threeWireDrop';
import { threeWireLossTemplates } from './threeWireLoss';

export const distributionTemplates: Template[] = [
  ...singleLoadTemplates,
  ...dropLimitTemplates,
  ...severalLoadsTemplates,
  ...threeWireDropTemplates,
  ...neutralCurrentTemplates,
  ...threeWireLossTemplates,
  ...lossComparisonTemplates,
  ...openNeutralTemplates,
  ...threePhaseLineTemplates,
  ...ampacityTemplates,
  ...deratingFactorTemplates,
  ...feederCurrentTemplates,
  ...feederBreakerTemplates,
  ...tapRuleTemplates,
  ...branchChainTemplates,
  branchLimitTemplate,
];
