import { isCable } from '../electrical';
import type { WireCode, WiringMethod } from '../electrical';

const wire = (code: WireCode, symbol: string, pictures: string[]) => ({
  symbol,
  pictures,
  sheathed: isCable(code),
});

/** How the picture book shows each of the `WIRE_CODES` that a plan may print. */
export const WIRE_TYPES = {
  VVF: wire('VVF', 'sym_cable_vvf', ['pic_vvf_2c', 'pic_vvf_3c']),
  VVR: wire('VVR', 'sym_cable_vvr', ['pic_vvr']),
  CV: wire('CV', 'sym_cable_cv', ['pic_cv']),
  CVT: wire('CVT', 'sym_cable_cvt', ['pic_cvt']),
  'EM-EEF': wire('EM-EEF', 'sym_cable_em_eef', ['pic_em_eef']),
  'EM-CE': wire('EM-CE', 'sym_cable_em_ce', []),
  IV: wire('IV', 'sym_wire_iv', ['pic_iv']),
  HIV: wire('HIV', 'sym_wire_hiv', []),
  'EM-IE': wire('EM-IE', 'sym_wire_em_ie', []),
};
export type WireType = keyof typeof WIRE_TYPES;

interface ConduitFacts {
  symbol: string;
  /** Of insulated wires in it. A cable in it is still cable work. */
  method: WiringMethod;
  /** Which diameter its size number gives. */
  sizeIs?: 'outer' | 'inner';
  picture?: string;
}

const CONDUIT_FACTS = {
  E: {
    symbol: 'sym_conduit_e',
    method: 'metalConduit',
    sizeIs: 'outer',
    picture: 'pic_threadless_conduit',
  },
  thin: {
    symbol: 'sym_conduit_thin',
    method: 'metalConduit',
    sizeIs: 'outer',
    picture: 'pic_threaded_conduit',
  },
  thick: { symbol: 'sym_conduit_thick', method: 'metalConduit', sizeIs: 'inner' },
  F2: {
    symbol: 'sym_conduit_f2',
    method: 'flexibleConduit2',
    sizeIs: 'inner',
    picture: 'pic_flexible_metal_conduit',
  },
  VE: {
    symbol: 'sym_conduit_ve',
    method: 'resinConduit',
    sizeIs: 'inner',
    picture: 'pic_ve_conduit',
  },
  HIVE: { symbol: 'sym_conduit_hive', method: 'resinConduit', sizeIs: 'inner' },
  PF: {
    symbol: 'sym_conduit_pf',
    method: 'resinConduit',
    sizeIs: 'inner',
    picture: 'pic_pf_conduit',
  },
  CD: {
    symbol: 'sym_conduit_cd',
    method: 'resinConduit',
    sizeIs: 'inner',
    picture: 'pic_cd_conduit',
  },
  FEP: { symbol: 'sym_conduit_fep', method: 'cable', picture: 'pic_fep_conduit' },
  MM1: { symbol: 'sym_raceway_mm1', method: 'metalRaceway', picture: 'pic_metal_raceway' },
  MM2: { symbol: 'sym_raceway_mm2', method: 'metalRaceway', picture: 'pic_metal_raceway_type2' },
} as const;
export type ConduitType = keyof typeof CONDUIT_FACTS;

/** By the code that a plan prints. 薄鋼 and 厚鋼, here `thin` and `thick`, have none. */
export const CONDUIT_TYPES: Record<ConduitType, ConduitFacts> = CONDUIT_FACTS;
