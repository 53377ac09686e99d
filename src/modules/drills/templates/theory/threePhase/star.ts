import * as v from 'valibot';
import { BY_HAND, threePhaseLoad } from '../../../../electrical/theory';
import { roundTo } from '../../../../text';
import { defineTemplate } from '../../../template';
import { positive } from '../../shared/givens';
import { comesTo, isNeat, say } from '../../shared/wording';
import { numberChoices } from '../choices';
import { until } from '../givens';
import { balanced, phaseEntries, rollPhase, suppliedLoad } from './balanced';

const skill = 'star-current-voltage';
const { root2, root3 } = BY_HAND;

const lineCurrent = defineTemplate({
  id: 'star-line-current',
  skill,
  givens: suppliedLoad,
  roll: random =>
    until(
      () => ({ lineVolts: random.pick([200, 200, 210, 173]), ...rollPhase(random) }),
      ({ resistance, reactance }) => isNeat(Math.hypot(resistance, reactance), 1),
    ),
  ask(load) {
    const { lineVolts, resistance, reactance } = load;
    const { impedance, volts, amps, impedanceSteps, shown } = balanced('star', load);
    const phaseVolts = roundTo(volts, 1);
    return {
      stem: say`図の負荷を線間電圧 ${lineVolts} V の三相電源につないだ。電線を流れる電流 I［A］は。`,
      ...shown(say`${lineVolts} V`, 'I［A］'),
      ...numberChoices(
        [amps, say`相電圧 ${phaseVolts} V を，1 相の ${impedance} Ω で割った値である。`],
        [
          [lineVolts / impedance, '線間電圧を √3 で割らず，そのまま 1 相に加えている。'],
          [lineVolts / 2 / impedance, '線間電圧が 2 つの相に半分ずつ加わるとしている。'],
          [volts / (resistance + reactance), 'R と X をそのまま足して，インピーダンスとしている。'],
          [volts / resistance, '抵抗だけで割り，リアクタンスを入れていない。'],
          [
            (lineVolts * root3) / impedance,
            '√3 で割るところで掛けている。Δ 結線のときの線電流である。',
          ],
          [lineVolts / 3 / impedance, '線間電圧を，√3 でなく 3 で割っている。'],
          [lineVolts / root2 / impedance, '線間電圧を，√3 でなく √2 で割っている。'],
        ],
      ),
      point: '1 相だけを取り出して考える。1 相に加わるのは，線間電圧を √3 で割った相電圧である。',
      working: [
        say`相電圧：{${lineVolts}}/{${root3}} ${comesTo(volts, phaseVolts)} V`,
        ...impedanceSteps,
        say`線電流は相電流と同じ：I = {${phaseVolts}}/{${impedance}} ${comesTo(amps)} A`,
      ],
    };
  },
});

const lineVoltage = defineTemplate({
  id: 'star-line-voltage',
  skill,
  givens: v.object({ lineAmps: positive, ...phaseEntries }),
  roll: random =>
    until(
      () => ({ lineAmps: random.pick([3, 4, 5, 6, 8, 10, 12, 15, 20]), ...rollPhase(random) }),
      ({ lineAmps, resistance, reactance }) =>
        [100, 120, 125, 200, 240].includes(
          Math.round(lineAmps * Math.hypot(resistance, reactance)),
        ),
    ),
  ask(load) {
    const { lineAmps, resistance, reactance } = load;
    const { find, impedance, volts, impedanceSteps, shown } = balanced('star', load);
    const lineVolts = find('lineVolts');
    return {
      stem: say`図の三相負荷に，各線とも ${lineAmps} A の電流が流れている。線間電圧 E［V］は。`,
      ...shown('E［V］', say`${lineAmps} A`),
      ...numberChoices(
        [lineVolts, say`相電圧 ${volts} V の √3 倍である。`],
        [
          [volts, '1 相に加わる相電圧で，√3 を掛けていない。'],
          [2 * volts, '位相の違う 2 つの相電圧を，そのまま足している。'],
          [root3 * lineAmps * resistance, '抵抗だけで計算し，リアクタンスを入れていない。'],
          [
            root3 * lineAmps * (resistance + reactance),
            'R と X をそのまま足して，インピーダンスとしている。',
          ],
          [root2 * volts, '√3 でなく，√2 を掛けている。'],
          [3 * volts, '√3 でなく，3 を掛けている。'],
          [volts / root3, '√3 を掛けるところで，割っている。'],
        ],
      ),
      point: '1 相の電圧をオームの法則で求め，√3 倍して線間電圧にする。',
      working: [
        ...impedanceSteps,
        say`相電圧：${lineAmps}×${impedance} = ${volts} V`,
        say`線間電圧：E = ${root3}×${volts} ${comesTo(lineVolts)} V`,
      ],
    };
  },
});

const power = defineTemplate({
  id: 'star-power',
  skill,
  givens: suppliedLoad,
  roll: random =>
    until(
      () => ({ lineVolts: 200, ...rollPhase(random) }),
      ({ resistance, reactance }) =>
        isNeat((4 * resistance) / (resistance ** 2 + reactance ** 2), 2),
    ),
  ask(load) {
    const { lineVolts, resistance, reactance } = load;
    const { impedance, impedanceSteps, shown } = balanced('star', load);
    // √3 is squared on the way, so its exact value is the one that works out by hand.
    const watts = threePhaseLoad('star', load)('totalWatts');
    const kilowatts = watts / 1000;
    return {
      stem: say`図の三相負荷に線間電圧 ${lineVolts} V を加えた。負荷全体の消費電力［kW］は。`,
      ...shown(say`${lineVolts} V`),
      ...numberChoices(
        [kilowatts, '相電圧から求めた 1 相の電力 I²R の 3 倍である。'],
        [
          [3 * kilowatts, '線間電圧をそのまま 1 相に加えている。Δ 結線のときの電力である。'],
          [0.75 * kilowatts, '相電圧を，線間電圧の半分としている。'],
          [kilowatts / 3, '1 相分の電力で，3 倍していない。'],
          [
            (kilowatts * impedance) / resistance,
            '抵抗でなくインピーダンスを掛けた，皮相電力である。',
          ],
          reactance > 0 && [
            (kilowatts * reactance) / resistance,
            '抵抗でなくリアクタンスを掛けた，無効電力である。',
          ],
          [kilowatts * root3, '3 相分の電力に，さらに √3 を掛けている。'],
        ],
      ),
      point: '相電圧から相電流を求め，1 相の電力 I²R を 3 倍する。',
      working: [
        ...impedanceSteps,
        say`相電流は I = {${lineVolts}}/{√{3}×${impedance}} A。2 乗すると √3 は 3 になる。`,
        say`P = 3I²R = 3×{${lineVolts}²}/{3×${impedance}²}×${resistance} = ${watts} W = ${kilowatts} kW`,
      ],
    };
  },
});

export const starLoads = [lineCurrent, lineVoltage, power];
