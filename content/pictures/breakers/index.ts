import { enclosedGear } from './enclosed';
import { threePoleBreakers } from './threePole';
import { twoPoleBreakers } from './twoPole';

export const drawings = { ...twoPoleBreakers, ...threePoleBreakers, ...enclosedGear };
