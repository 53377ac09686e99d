import * as v from 'valibot';
import {
  threePhaseDrop,
  threePhaseLoss,
  twoWireDrop,
  twoWireLoss,
} from '../../../electrical/distribution';
import type { Random } from '../../../random';
import { num } from '../../../text';
import { numericOptions } from '../../numeric';
import type { Outcome } from '../../numeric';
import { defineTemplate } from '../../template';
import { positive } from '../shared/givens';
import { SOURCES } from '../shared/sources';
import { framed } from './figures/grid';
import { twoWireSketch } from './figures/twoWire';
import { formulaTemplate } from './lineFormula';
import { amps, isMultiple, metres, ohms, volts, watts } from './quantities';
import { ohmOf, resistanceSteps, route, runCondition, runLabels } from './wireRun';

const skill = 'drop-single-load';

const givens = v.object({ ...route.entries, loadW: positive, loadV: positive });
type Givens = v.InferOutput<typeof givens>;

/** A line that drops two to six volts, in whole volts. */
export function rollRoute(random: Random) {
  const ohmPerKm = random.pick([2, 2.5, 4, 5]);
  const routes = [10, 15, 20, 25, 30].flatMap(loadA =>
    [10, 12, 15, 16, 20, 25, 30, 40, 50].map(lengthM => {
      const drop = twoWireDrop(ohmOf({ lengthM, ohmPerKm }), loadA);
      return { lengthM, ohmPerKm, loadA, drop };
    }),
  );
  return random.pick(routes.filter(({ drop }) => isMultiple(drop, 1) && drop >= 2 && drop <= 6));
}

function roll(random: Random): Givens {
  const { lengthM, ohmPerKm, loadA, drop } = rollRoute(random);
  const loadV = drop > 4 || loadA > 20 ? 200 : 100;
  return { lengthM, ohmPerKm, loadV, loadW: loadV * loadA };
}

function lineOf(line: Givens) {
  const { lengthM, loadW, loadV } = line;
  const [wireOhm, loadA] = [ohmOf(line), loadW / loadV];
  const drop = twoWireDrop(wireOhm, loadA);
  const dropSlips: Outcome[] = [
    [drop / 2, '帰りの電線を忘れ，1 本分の電圧降下 rI で計算した値である。'],
    [drop * 2, 'こう長を往復に直したうえで，さらに 2 倍して計算した値である。'],
    [drop * 1.5, '電線 3 本分の 3rI で計算した値である。電線は 2 本である。'],
    [threePhaseDrop(wireOhm, loadA), '三相 3 線式の式 √3 rI で計算した値である。'],
    [drop * 3, 'こう長を往復に直したうえで，3rI で計算した値である。'],
  ];
  const drawn = (labels: object) =>
    framed(twoWireSketch([{ load: watts(loadW), ...labels }], { farEnd: volts(loadV) }));
  return {
    wireOhm,
    loadA,
    drop,
    dropSlips,
    dropStep: `電圧降下は 2rI = 2 × ${num(wireOhm)} × ${num(loadA)} = ${volts(drop)}`,
    asking: (wanted: string, effect: string, ...steps: string[]) => ({
      stem: `図の単相 2 線式の配線は，こう長が ${metres(lengthM)} で，末端の抵抗負荷は ${volts(loadV)} で ${watts(loadW)} を消費している。${wanted}は。\n${runCondition(line)}`,
      figure: drawn(runLabels(line)),
      working: [
        `電流 I = ${watts(loadW)} ÷ ${volts(loadV)} = ${amps(loadA)}`,
        ...resistanceSteps(line),
        ...steps,
      ],
      remember:
        'こう長は片道の長さで，km に直してから掛ける。単相 2 線式は，行きと帰りで 2 倍する。',
      explanationFigure: drawn({ ohms: ohms(wireOhm), flow: amps(loadA), effect }),
      source: SOURCES.ohm,
    }),
  };
}

export const singleLoadTemplates = [
  defineTemplate({
    id: 'route-drop',
    skill,
    givens,
    roll,
    ask(line) {
      const { drop, dropSlips, dropStep, asking } = lineOf(line);
      return {
        ...asking('この配線で生じる電圧降下［V］', `往復の降下 ${volts(drop)}`, dropStep),
        ...numericOptions([drop, '往復 2 本分の電圧降下 2rI である。'], dropSlips),
        point: '電流 I と電線 1 線の抵抗 r を求め，単相 2 線式の電圧降下の式 2rI に入れる。',
      };
    },
  }),
  defineTemplate({
    id: 'route-supply-voltage',
    skill,
    givens,
    roll,
    ask(line) {
      const { drop, dropSlips, dropStep, asking } = lineOf(line);
      const { loadV } = line;
      const sum = `電源の電圧は ${num(loadV)} + ${num(drop)} = ${volts(loadV + drop)}`;
      return {
        ...asking('電源の電圧［V］', `往復の降下 ${volts(drop)}`, dropStep, sum),
        ...numericOptions(
          [loadV + drop, '負荷の電圧に，往復 2 本分の電圧降下を足した値である。'],
          [
            ...dropSlips.map(([slip, reason]): Outcome => [loadV + slip, reason]),
            [loadV, '負荷の電圧そのもので，電線での電圧降下を足していない。'],
          ],
        ),
        point: '電源の電圧は，負荷の電圧より電圧降下 2rI の分だけ高い。',
      };
    },
  }),
  defineTemplate({
    id: 'route-loss',
    skill,
    givens,
    roll,
    ask(line) {
      const { wireOhm, loadA, asking } = lineOf(line);
      const loss = twoWireLoss(wireOhm, loadA);
      const step = `電力損失は 2rI² = 2 × ${num(wireOhm)} × ${num(loadA)}² = ${watts(loss)}`;
      return {
        ...asking('この配線で生じる電力損失［W］', `往復の損失 ${watts(loss)}`, step),
        ...numericOptions(
          [loss, '往復 2 本分の電力損失 2rI² である。'],
          [
            [loss / 2, '帰りの電線を忘れた，1 本分の損失 rI² である。'],
            [threePhaseLoss(wireOhm, loadA), '三相 3 線式の式 3rI² で計算した値である。'],
            [loss * 2, 'こう長を往復に直したうえで，さらに 2 倍した値である。'],
            [loss / 4, 'こう長を往復の長さとみて半分にし，1 本分だけを数えた値である。'],
            [loss * 4, '行きと帰りの電流を足してから，2rI² に入れた値である。'],
          ],
        ),
        point: '電線 1 本の損失は rI² で，単相 2 線式ではその 2 本分になる。',
      };
    },
  }),
  formulaTemplate('two-wire-formula', skill, '1φ2W'),
];
