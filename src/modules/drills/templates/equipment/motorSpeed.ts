import * as v from 'valibot';
import { synchronousSpeed } from '../../../electrical';
import { keysOf } from '../../../lists';
import type { Random } from '../../../random';
import { numericOptions } from '../../numeric';
import type { Outcome } from '../../numeric';
import { defineTemplate } from '../../template';
import { rowOf } from '../shared/givens';
import { say } from '../shared/wording';
import { polesFigure } from './figures';

const SKILL = 'motor-speed';
export const POLES = [2, 4, 6, 8];
export const MAINS_HERTZ = [50, 60];
const PER_MINUTE = 'min^{−1}';

const motor = { poles: v.picklist(POLES), hertz: v.picklist(MAINS_HERTZ) };
const rollMotor = (random: Random) => ({
  poles: random.pick(POLES),
  hertz: random.pick(MAINS_HERTZ),
});

const otherMains = (hertz: number) => (hertz === 50 ? 60 : 50);

const formula = (hertz: number, poles: number) =>
  say`N_{s} = {120×${hertz}}/{${poles}} = ${synchronousSpeed(hertz, poles)} ${PER_MINUTE}`;

const teaching = (poles: number) => ({
  remember: '同期速度は「120 × 周波数 ÷ 極数」。電圧や出力には関係しない。',
  explanationFigure: polesFigure(poles),
  source: '同期速度の式',
});

const WANTED = {
  synchronous: { asking: `この電動機の同期速度［${PER_MINUTE}］は。`, steps: [] },
  running: {
    asking: `この電動機の回転速度［${PER_MINUTE}］に最も近いものは。`,
    steps: ['実際の回転は同期速度より数 % 遅いだけなので，最も近い値は同期速度である。'],
  },
};
const MACHINES = { pump: 'ポンプ', fan: '送風機', conveyor: 'コンベヤ' };

const speed = defineTemplate({
  id: 'motor-speed',
  skill: SKILL,
  givens: v.object({ ...motor, wanted: rowOf(WANTED), machine: rowOf(MACHINES) }),
  roll: random => ({
    ...rollMotor(random),
    wanted: random.pick(keysOf(WANTED)),
    machine: random.pick(keysOf(MACHINES)),
  }),
  ask({ poles, hertz, wanted, machine }) {
    const exact = synchronousSpeed(hertz, poles);
    const other = otherMains(hertz);
    const slips: Outcome[] = [
      [synchronousSpeed(other, poles), `周波数が ${other} Hz のときの値である。`],
      [exact / 2, '式の 120 を 60 としている。'],
      [exact * 2, `極数 ${poles} ではなく，N と S の組の数 ${poles / 2} で割っている。`],
      ...POLES.map((one): Outcome => [synchronousSpeed(hertz, one), `${one} 極のときの値である。`]),
    ];
    return {
      stem: `${hertz} Hz の三相 200 V 電源で，${MACHINES[machine]}用の ${poles} 極のかご形誘導電動機を運転している。${WANTED[wanted].asking}`,
      ...numericOptions([exact, `120 × ${hertz} ÷ ${poles} で求めた同期速度である。`], slips, 0),
      point: '誘導電動機の速さは，電源の周波数と極数で決まる。',
      working: [
        '周波数を f，極数を p とすると，同期速度（磁界が回る速さ）は N_{s} = {120f}/{p}。',
        formula(hertz, poles),
        ...WANTED[wanted].steps,
      ],
      ...teaching(poles),
    };
  },
});

const polesFromSpeed = defineTemplate({
  id: 'motor-poles',
  skill: SKILL,
  givens: v.object({ ...motor, slipPercent: v.pipe(v.number(), v.minValue(2), v.maxValue(6)) }),
  roll: random => ({ ...rollMotor(random), slipPercent: random.int(3, 5) }),
  ask({ poles, hertz, slipPercent }) {
    const running = 10 * Math.round((synchronousSpeed(hertz, poles) * (100 - slipPercent)) / 1000);
    const outcome = (one: number): Outcome => {
      const miss = one < poles ? '銘板の値より速すぎる' : '電動機はこれより速く回れない';
      const judged = one === poles ? '銘板の値より少しだけ速い' : miss;
      return [one, say`同期速度は ${synchronousSpeed(hertz, one)} ${PER_MINUTE} で，${judged}。`];
    };
    return {
      stem: say`三相かご形誘導電動機の銘板に，周波数 ${hertz} Hz，回転速度 ${running} ${PER_MINUTE} とある。この電動機の極数は。`,
      ...numericOptions(outcome(poles), POLES.map(outcome)),
      point: '同期速度が銘板の回転速度を少しだけ上回る極数を探す。',
      working: [
        say`p = {120f}/{N_{s}} ≒ {120×${hertz}}/{${running}} ≒ ${poles}`,
        `確かめると，${formula(hertz, poles)}`,
      ],
      ...teaching(poles),
    };
  },
});

const speedOnOtherMains = defineTemplate({
  id: 'motor-speed-on-other-mains',
  skill: SKILL,
  givens: v.object(motor),
  roll: rollMotor,
  ask({ poles, hertz }) {
    const other = otherMains(hertz);
    const before = synchronousSpeed(hertz, poles);
    const after = synchronousSpeed(other, poles);
    return {
      stem: say`${hertz} Hz での同期速度が ${before} ${PER_MINUTE} の三相誘導電動機を，${other} Hz の地域へ移して使う。移した後の同期速度［${PER_MINUTE}］は。`,
      ...numericOptions(
        [after, '周波数と同じ割合で変わる。'],
        [
          [before, '周波数が変われば，同期速度も変わる。'],
          [(before * hertz) / other, '周波数に反比例するとしている。'],
          [(after * other) / hertz, '周波数の 2 乗に比例するとしている。'],
          [after / 2, `極数を ${poles * 2} としたときの値である。`],
          [after * 2, `極数 ${poles} ではなく，その半分で割っている。`],
        ],
        0,
      ),
      point: '極数は変わらないので，同期速度は周波数に比例する。',
      working: [say`${before} × {${other}}/{${hertz}} = ${after} ${PER_MINUTE}`],
      ...teaching(poles),
    };
  },
});

export const motorSpeedTemplates = [speed, polesFromSpeed, speedOnOtherMains];
