import { deduce, hypotenuse, product } from './deduce';
import type { Known, Law } from './deduce';

export type AcQuantity =
  | 'volts'
  | 'amps'
  | 'resistance'
  | 'reactance'
  | 'impedance'
  | 'resistorVolts'
  | 'reactanceVolts'
  | 'resistorAmps'
  | 'reactanceAmps'
  | 'watts'
  | 'vars'
  | 'voltAmps'
  | 'powerFactor'
  | 'reactiveFactor'
  | 'unity';

type AcConnection = 'series' | 'parallel';

const eitherWay = (): Law<AcQuantity>[] => [
  product('volts', ['amps', 'impedance']),
  product('resistorVolts', ['resistorAmps', 'resistance']),
  product('reactanceVolts', ['reactanceAmps', 'reactance']),
  product('voltAmps', ['volts', 'amps']),
  product('voltAmps', ['amps', 'amps', 'impedance']),
  product('watts', ['voltAmps', 'powerFactor']),
  product('watts', ['resistorVolts', 'resistorAmps']),
  product('watts', ['resistorAmps', 'resistorAmps', 'resistance']),
  product('vars', ['voltAmps', 'reactiveFactor']),
  hypotenuse('unity', 'powerFactor', 'reactiveFactor'),
];

export const seriesLaws = (): Law<AcQuantity>[] => [
  product('resistorAmps', ['amps']),
  product('reactanceAmps', ['amps']),
  hypotenuse('impedance', 'resistance', 'reactance'),
  hypotenuse('volts', 'resistorVolts', 'reactanceVolts'),
  product('resistance', ['impedance', 'powerFactor']),
  product('reactance', ['impedance', 'reactiveFactor']),
  product('resistorVolts', ['volts', 'powerFactor']),
  ...eitherWay(),
];

const parallelLaws = (): Law<AcQuantity>[] => [
  product('resistorVolts', ['volts']),
  product('reactanceVolts', ['volts']),
  hypotenuse('amps', 'resistorAmps', 'reactanceAmps'),
  product('impedance', ['resistance', 'powerFactor']),
  product('impedance', ['reactance', 'reactiveFactor']),
  product('resistorAmps', ['amps', 'powerFactor']),
  {
    result: 'powerFactor',
    inputs: [],
    solve: (_, read) => read('reactance') / Math.hypot(read('resistance'), read('reactance')),
  },
  ...eitherWay(),
];

/** A resistor and a reactance on a single-phase supply. Values are RMS; `powerFactor` is 0 to 1. */
export const acCircuit = (connection: AcConnection, known: Known<AcQuantity>) =>
  deduce(connection === 'series' ? seriesLaws() : parallelLaws(), { ...known, unity: 1 });

/** How far the current leads the voltage, in degrees, and the ohms at a frequency. */
export const AC_ELEMENTS = {
  resistor: { lead: 0, ohms: (_hertz: number, ohms: number) => ohms },
  coil: {
    lead: -90,
    ohms: (hertz: number, henries: number, pi = Math.PI) => 2 * pi * hertz * henries,
  },
  capacitor: {
    lead: 90,
    ohms: (hertz: number, farads: number, pi = Math.PI) => 1 / (2 * pi * hertz * farads),
  },
};
export type AcElement = keyof typeof AC_ELEMENTS;

type SineQuantity = 'peak' | 'rms' | 'hertz' | 'periodS' | 'unity';

export const sineWave = (known: Known<SineQuantity>, root2 = Math.SQRT2) =>
  deduce<SineQuantity>([product('peak', ['rms'], root2), product('unity', ['hertz', 'periodS'])], {
    ...known,
    unity: 1,
  });
