import { sum } from '../../lists';
import { KJ_PER_KWH, WATER_SPECIFIC_HEAT } from './constants';
import { deduce, product } from './deduce';
import type { Known } from './deduce';

export const inSeries = (ohms: number[]) => sum(ohms);

export const inParallel = (ohms: number[]) => 1 / inSeries(ohms.map(one => 1 / one));

export type DcQuantity = 'volts' | 'amps' | 'ohms' | 'watts';

type HeatQuantity =
  | DcQuantity
  | 'seconds'
  | 'kilojoules'
  | 'kilowattHours'
  | 'efficiency'
  | 'waterKilojoules'
  | 'waterKg'
  | 'specificHeat'
  | 'riseK';

/** A resistor, the energy that it takes over a time, and the water that this warms. */
export const resistiveLoad = (known: Known<HeatQuantity>) =>
  deduce<HeatQuantity>(
    [
      product('volts', ['amps', 'ohms']),
      product('watts', ['volts', 'amps']),
      product('watts', ['amps', 'amps', 'ohms']),
      product('kilojoules', ['watts', 'seconds'], 1 / 1000),
      product('kilojoules', ['kilowattHours'], KJ_PER_KWH),
      product('waterKilojoules', ['kilojoules', 'efficiency']),
      product('waterKilojoules', ['waterKg', 'specificHeat', 'riseK']),
    ],
    { ...known, specificHeat: known.specificHeat ?? WATER_SPECIFIC_HEAT },
  );

type WireQuantity = 'ohms' | 'resistivity' | 'lengthM' | 'diameterMm' | 'areaMm2' | 'ohmsPerM';

/** A round conductor. `resistivity` is in Ω·mm²/m. */
export const roundWire = (known: Known<WireQuantity>, pi = Math.PI) =>
  deduce<WireQuantity>(
    [
      product('areaMm2', ['diameterMm', 'diameterMm'], pi / 4),
      product('resistivity', ['ohmsPerM', 'areaMm2']),
      product('ohms', ['ohmsPerM', 'lengthM']),
    ],
    known,
  );
