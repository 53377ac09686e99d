import {
  bellCircuitFigure,
  earthLimitsFigure,
  outbuildingFigure,
  serviceHeightsFigure,
  serviceRunFigure,
} from '../../../src/modules/drills/templates/diagram/figures';
import { supplyName } from '../../../src/modules/drills/templates/diagram/sheet';
import {
  BELL_CIRCUIT,
  LAMP_CORD,
  leastInsulationMegohms,
  SERVICE_DROP_HEIGHTS,
} from '../../../src/modules/electrical';
import { keysOf } from '../../../src/modules/lists';
import { SUPPLY_SYSTEMS } from '../../../src/modules/plan';

export const tables = {
  insulation_by_supply: {
    head: ['回路', '対地電圧', '絶縁抵抗値'],
    rows: keysOf(SUPPLY_SYSTEMS).map(supply => {
      const { volts: workingV, voltsToEarth: toEarthV } = SUPPLY_SYSTEMS[supply];
      const least = leastInsulationMegohms({ workingV, toEarthV });
      return [supplyName(supply), `${toEarthV} V`, `${least} MΩ 以上`];
    }),
  },
  bell_circuit_currents: {
    head: ['最大使用電圧', '最大使用電流'],
    rows: BELL_CIRCUIT.currents.map(({ upToV, mostA }, at, bands) => {
      const below = bands[at - 1];
      return [`${below ? `${below.upToV} V を超え ` : ''}${upToV} V 以下`, `${mostA} A 以下`];
    }),
  },
  service_drop_heights: {
    head: ['引込線の場所', '原則', 'やむを得ず，交通に支障がない'],
    rows: Object.values(SERVICE_DROP_HEIGHTS).map(({ name, leastM, easedM }) => [
      name,
      `${leastM} m 以上`,
      easedM < leastM ? `${easedM} m 以上` : '変わらない',
    ]),
  },
  lamp_cords: {
    head: ['電球線に使える', '使えない'],
    rows: LAMP_CORD.allowed.map((cord, at) => [cord, LAMP_CORD.barred[at] ?? '']),
  },
};

export const figures = {
  fig_earth_limits: earthLimitsFigure(),
  fig_bell_circuit: bellCircuitFigure(),
  fig_outbuilding_feed: outbuildingFigure(),
  fig_service_heights: serviceHeightsFigure(),
  fig_service_run: serviceRunFigure(),
};
