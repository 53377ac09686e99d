import type { Template } from '../../template';
import { facilityTemplates } from './facilities';
import { licensedWorkTemplates } from './licensedWork';
import { productTemplates } from './products';
import { voltageClassTemplates } from './voltageClasses';

export const lawTemplates: Template[] = [
  ...licensedWorkTemplates,
  ...productTemplates,
  ...facilityTemplates,
  ...voltageClassTemplates,
];
