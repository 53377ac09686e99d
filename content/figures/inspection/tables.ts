import { BAND_WORDS } from '../../../src/modules/drills/templates/inspection/circuits';
import {
  setupWords,
  TARGETS,
} from '../../../src/modules/drills/templates/inspection/insulationSetup';
import {
  earthingClassFor,
  insulationBandOf,
  insulationSetupFor,
  leastInsulationMegohms,
  mostEarthOhms,
} from '../../../src/modules/electrical';
import { keysOf } from '../../../src/modules/lists';

const SUPPLIES = [
  { name: '単相 100 V，単相3線式の 200 V', workingV: 200, toEarthV: 100 },
  { name: '三相 200 V', workingV: 200, toEarthV: 200 },
  { name: '三相 400 V', workingV: 400, toEarthV: 230 },
];

const ASPECT_NAMES = { leads: '端子', switchOn: '点滅器', loadIn: '負荷' };

export const tables = {
  insulation_limits: {
    head: ['電路の区分（例）', '絶縁抵抗の下限'],
    rows: SUPPLIES.map(supply => [
      `${BAND_WORDS[insulationBandOf(supply)]}（${supply.name}）`,
      `${leastInsulationMegohms(supply)} MΩ`,
    ]),
  },
  test_result_limits: {
    head: ['回路', '接地抵抗の上限', '絶縁抵抗の下限'],
    rows: SUPPLIES.map(supply => {
      const earthing = earthingClassFor(supply.workingV);
      return [
        supply.name,
        `${earthing}種 ${mostEarthOhms(earthing)} Ω`,
        `${leastInsulationMegohms(supply)} MΩ`,
      ];
    }),
  },
  insulation_setups: {
    head: ['項目', ...Object.values(TARGETS)],
    rows: keysOf(ASPECT_NAMES).map(aspect => [
      ASPECT_NAMES[aspect],
      ...keysOf(TARGETS).map(target => setupWords(insulationSetupFor(target))[aspect]),
    ]),
  },
};
