import * as v from 'valibot';
import {
  acCircuit,
  resistanceBetween,
  resistiveLoad,
  roundWire,
  solveNetwork,
  threePhaseLoad,
} from '../../src/modules/electrical/theory';
import { sum } from '../../src/modules/lists';
import { amount, entryOf, required } from './answers';
import type { Solver } from './answers';

const nodes = v.tuple([v.string(), v.string()]);

/** A quantity of the electrical module, and how many of its units make one of the case's. */
type Fields<Q> = Record<string, readonly [quantity: Q, scale?: number]>;

const knownOf = <Q extends string>(fields: Fields<Q>, given: unknown) =>
  Object.fromEntries(
    Object.entries(v.parse(v.record(v.string(), amount), given)).map(([name, value]) => {
      const [quantity, scale = 1] = entryOf(fields, name);
      return [quantity, value * scale];
    }),
  );

function answerOf<Q>(fields: Fields<Q>, find: (quantity: Q) => number, asked: string) {
  const [quantity, scale = 1] = entryOf(fields, asked);
  return find(quantity) / scale;
}

const battery = v.object({ plus: v.string(), minus: v.string(), voltage_V: amount });

const netlist = v.strictObject({
  resistors: v.array(v.object({ id: v.optional(v.string()), nodes, ohm: amount })),
  switches: v.optional(v.array(v.object({ nodes, closed: v.boolean() })), []),
  battery: v.optional(v.union([battery, v.array(battery)]), []),
  batteries: v.optional(v.array(battery), []),
  terminals: v.optional(nodes),
  target: v.optional(v.string()),
});

const resistorNetwork: Solver = (given, asked) => {
  const { terminals, target, ...parts } = v.parse(netlist, given);
  const joining = ([from, to]: [string, string], ohms: number) => ({ from, to, ohms });
  const resistors = parts.resistors.map(one => ({ id: one.id, ...joining(one.nodes, one.ohm) }));
  const switches = parts.switches.map(one => joining(one.nodes, one.closed ? 0 : Infinity));
  const sources = [parts.battery, parts.batteries]
    .flat()
    .map(one => ({ ...joining([one.plus, one.minus], 0), sourceVolts: one.voltage_V }));
  const passive = [...resistors, ...switches];

  const chosen = () =>
    required(target ? resistors.find(({ id }) => id === target) : undefined, 'target');
  const source = () => required(sources[0], 'battery');
  const live = () => solveNetwork([...passive, source(), ...sources.slice(1)]);
  const readings = {
    equivalent_resistance: () => {
      const [from, to] = terminals ?? [source().from, source().to];
      return resistanceBetween(passive, from, to);
    },
    'terminal_voltage open_circuit_voltage': () =>
      live().volts(...required(terminals, 'terminals')),
    power_in_target: () => live().watts(chosen()),
    'current_in_target current_through_target': () => live().amps(chosen()),
    'voltage_across_target voltage_in_target': () => live().volts(chosen().from, chosen().to),
    'battery_current source_current supply_current total_current': () => live().amps(source()),
    total_power: () => sum(resistors.map(live().watts)),
  };
  const reading = Math.abs(entryOf(readings, asked)());
  if (reading === Infinity) throw new Error('Nothing joins the terminals');
  return reading;
};

const WIRE = { diameter_mm: ['diameterMm'], area_mm2: ['areaMm2'], length_m: ['lengthM'] } as const;

const wireResistance: Solver = (given, asked) => {
  const wires = v.parse(v.strictObject({ a: v.unknown(), b: v.unknown() }), given);
  const wire = (name: 'a' | 'b', ohms?: number) =>
    roundWire({ ...knownOf(WIRE, wires[name]), resistivity: 1, ohms });
  const comparisons = (one: 'a' | 'b', other: 'a' | 'b') => {
    const matched = () => wire(one, wire(other)('ohms'));
    return {
      [`resistance_ratio_${one}_to_${other}`]: () => wire(one)('ohms') / wire(other)('ohms'),
      [`diameter_of_${one}_for_equal_resistance`]: () => matched()('diameterMm'),
      [`area_of_${one}_for_equal_resistance`]: () => matched()('areaMm2'),
      [`length_of_${one}_for_equal_resistance`]: () => matched()('lengthM'),
    };
  };
  return entryOf({ ...comparisons('a', 'b'), ...comparisons('b', 'a') }, asked)();
};

const HEAT = {
  'voltage_V supply_V voltage': ['volts'],
  'current_A current': ['amps'],
  'resistance_ohm resistance': ['ohms'],
  'power_W power': ['watts'],
  'time_s time': ['seconds'],
  'heat_kJ heat': ['kilojoules'],
  'energy_kWh electrical_energy_kWh electrical_energy energy': ['kilowattHours'],
  'water_kg water_mass': ['waterKg'],
  'temperature_rise_K temperature_rise': ['riseK'],
  specific_heat_kJ_per_kgK: ['specificHeat'],
  'efficiency_percent efficiency': ['efficiency', 0.01],
} as const;

const heatEnergy: Solver = (given, asked) => {
  const efficiency = asked === 'efficiency' ? undefined : 1;
  return answerOf(HEAT, resistiveLoad({ efficiency, ...knownOf(HEAT, given) }), asked);
};

const AC = {
  'supply_V supply_voltage': ['volts'],
  'current_A supply_A total_A current supply_current total_current line_current': ['amps'],
  'resistance_ohm resistance': ['resistance'],
  'reactance_ohm reactance': ['reactance'],
  'impedance_ohm impedance': ['impedance'],
  'resistor_V resistor_voltage voltage_across_resistor': ['resistorVolts'],
  'reactance_V reactance_voltage voltage_across_reactance': ['reactanceVolts'],
  'resistor_A resistor_current current_in_resistor': ['resistorAmps'],
  'reactance_A reactance_current current_in_reactance': ['reactanceAmps'],
  'power_W real_power power': ['watts'],
  reactive_power: ['vars'],
  apparent_power: ['voltAmps'],
  'power_factor_percent power_factor': ['powerFactor', 0.01],
} as const;

const connected = v.looseObject({ connection: v.string() });

const singlePhase: Solver = (given, asked) => {
  const { connection, ...values } = v.parse(connected, given);
  const joined = entryOf({ series_RL: 'series', parallel_RL: 'parallel' } as const, connection);
  return answerOf(AC, acCircuit(joined, knownOf(AC, values)), asked);
};

const THREE_PHASE = {
  'line_V line_voltage': ['lineVolts'],
  'line_A line_current_A line_current': ['lineAmps'],
  'phase_V phase_voltage': ['volts'],
  'phase_A phase_current_A phase_current': ['amps'],
  'phase_resistance_ohm phase_resistance': ['resistance'],
  'phase_reactance_ohm phase_reactance': ['reactance'],
  'phase_impedance_ohm phase_impedance': ['impedance'],
  'power_kW total_power_kW total_power': ['totalWatts', 1000],
  'power_factor_percent power_factor': ['powerFactor', 0.01],
} as const;

const threePhase: Solver = (given, asked) => {
  const { connection, ...values } = v.parse(connected, given);
  const known = knownOf(THREE_PHASE, values);
  // A resistance and one other value settle nothing unless the load is purely resistive.
  const reactance = 'resistance' in known && Object.keys(known).length <= 2 ? 0 : undefined;
  const joined = entryOf({ Y: 'star', delta: 'delta' } as const, connection);
  return answerOf(THREE_PHASE, threePhaseLoad(joined, { reactance, ...known }), asked);
};

/** Unrounded, in Ω, V, A, mm, m, s, kJ, kWh or percent. Power is in W, but three-phase in kW. */
export const theorySolvers: Record<string, Solver> = {
  resistor_network: resistorNetwork,
  wire_resistance: wireResistance,
  heat_energy: heatEnergy,
  ac_circuit: singlePhase,
  three_phase: threePhase,
};
