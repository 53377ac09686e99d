import { flushReceptacles } from './flush';
import { housedReceptacles } from './housed';
import { powerReceptacles } from './power';

export const drawings = { ...flushReceptacles, ...powerReceptacles, ...housedReceptacles };
