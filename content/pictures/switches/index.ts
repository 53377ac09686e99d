import { automaticSwitches } from './automatic';
import { casedSwitches } from './cased';
import { switchModules } from './modules';

export const drawings = { ...switchModules, ...automaticSwitches, ...casedSwitches };
