import type { Template } from '../../template';
import { onPlan } from './onPlan';
import { fromSymbols } from './standalone';

export const rearWiringTemplates: Template[] = [fromSymbols, onPlan];
