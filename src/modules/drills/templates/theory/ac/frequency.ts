import * as v from 'valibot';
import { AC_ELEMENTS, BY_HAND, sineWave } from '../../../../electrical/theory';
import { defineTemplate } from '../../../template';
import { positive } from '../../shared/givens';
import { comesTo, say } from '../../shared/wording';
import { numberChoices } from '../choices';
import { KINDS } from '../schematic/net';

const skill = 'ac-reactance-phase';
const REACTIVE = ['coil', 'capacitor'] as const;
const MAINS = [50, 60] as const;
const REACTANCE_OF = { coil: 'X_{L} = 2πfL', capacitor: 'X_{C} = {1}/{2πfC}' };

const TAUGHT = {
  remember: '周波数が高いほど，コイルは電流を通しにくく，コンデンサは通しやすい。',
  source: 'リアクタンスの式',
};

/** What it means to scale the current by each power of the ratio of frequencies. */
const SCALINGS = [
  { power: 1, meaning: '周波数に比例する' },
  { power: -1, meaning: '周波数に反比例する' },
  { power: 0, meaning: '周波数によらない' },
  { power: 2, meaning: '周波数の 2 乗に比例する' },
  { power: -2, meaning: '周波数の 2 乗に反比例する' },
];

/** Asks for the new current or, with no `amps`, for how many times the old one it is. */
const changedFrequency = defineTemplate({
  id: 'current-at-other-frequency',
  skill,
  givens: v.object({
    element: v.picklist(REACTIVE),
    from: v.picklist(MAINS),
    amps: v.optional(positive),
  }),
  roll: random => ({
    element: random.pick(REACTIVE),
    from: random.pick(MAINS),
    amps: random.pick([undefined, undefined, 1.8, 3, 6, 9, 12, 18]),
  }),
  ask({ element, from, amps }) {
    const to = from === 50 ? 60 : 50;
    const { ohms } = AC_ELEMENTS[element];
    const keyPower = Math.round(Math.log(ohms(from, 1) / ohms(to, 1)) / Math.log(to / from));
    const fraction = (power: number) => {
      const [above, below] = (power > 0 ? [to, from] : [from, to]).map(
        hertz => (hertz / 10) ** Math.abs(power),
      );
      return power ? `{${above}}/{${below}}` : '1';
    };
    const { name } = KINDS[element];
    const meaningOf = (power: number) => SCALINGS.find(one => one.power === power)?.meaning;
    const reason = (power: number) =>
      power === keyPower
        ? `${name}の電流は，${meaningOf(power)}。`
        : `電流が${meaningOf(power)}とした値である。`;
    const scaled = (power: number) => [(amps ?? 1) * (to / from) ** power, reason(power)] as const;
    const times = (power: number) => ({
      text: `${fraction(power)} 倍`,
      reason: reason(power),
      rank: scaled(power)[0],
    });
    const wrong = SCALINGS.map(({ power }) => power).filter(power => power !== keyPower);
    const setUp = amps
      ? say`${from} Hz の交流電源で ${amps} A が流れる${name}を，同じ電圧の ${to} Hz の電源につないだときの電流［A］は。`
      : `${name}に加える交流の電圧を変えずに，周波数を ${from} Hz から ${to} Hz にした。もとの電流に対する，変更後の電流の倍率は。`;
    return {
      stem: `${setUp}\nただし，${name}の抵抗分は無視できるものとする。`,
      ...(amps
        ? numberChoices(scaled(keyPower), wrong.map(scaled))
        : { key: times(keyPower), wrong: wrong.map(times) }),
      point: `${name}のリアクタンス ${REACTANCE_OF[element]} は，${meaningOf(-keyPower)}。`,
      working: [
        `周波数が ${fraction(1)} 倍になると，リアクタンスは ${fraction(-keyPower)} 倍。`,
        `電流はリアクタンスに反比例するので ${fraction(keyPower)} 倍。`,
        ...(amps ? [say`I = ${amps}×${fraction(keyPower)} ${comesTo(scaled(keyPower)[0])} A`] : []),
      ],
      ...TAUGHT,
    };
  },
});

const coilReactance = defineTemplate({
  id: 'coil-reactance',
  skill,
  givens: v.object({ hertz: v.picklist(MAINS), millihenries: positive }),
  roll: random => ({
    hertz: random.pick(MAINS),
    millihenries: random.pick([10, 20, 50, 100, 200, 500]),
  }),
  ask({ hertz, millihenries }) {
    const henries = millihenries / 1000;
    const ohms = AC_ELEMENTS.coil.ohms(hertz, henries, BY_HAND.pi);
    const otherMains = hertz === 50 ? 60 : 50;
    return {
      stem: say`インダクタンス ${millihenries} mH のコイルを ${hertz} Hz の交流で使うときのリアクタンス［Ω］は。`,
      ...numberChoices(
        [ohms, '2π に，周波数とインダクタンス［H］を掛けた値である。'],
        [
          [ohms / 2, '2πfL の 2 が抜けている。'],
          [2 * hertz * henries, '2πfL の π が抜けている。'],
          [(ohms * otherMains) / hertz, `${otherMains} Hz のときの値である。`],
          [ohms * 2, '2πfL の 2 を，2 回掛けている。'],
          [ohms * BY_HAND.root2, '最大値を求めるときの √2 を，余分に掛けている。'],
        ],
      ),
      point: `コイルのリアクタンスは ${REACTANCE_OF.coil} で，L は H（ヘンリー）で入れる。`,
      working: [
        say`${millihenries} mH = ${henries} H`,
        say`X_{L} = 2×${BY_HAND.pi}×${hertz}×${henries} ${comesTo(ohms)} Ω`,
      ],
      ...TAUGHT,
    };
  },
});

const peakAndRms = defineTemplate({
  id: 'sine-peak-and-rms',
  skill,
  givens: v.object({ asked: v.picklist(['peak', 'rms']), rms: positive }),
  roll: random => ({
    asked: random.pick(['peak', 'rms'] as const),
    rms: random.pick([10, 20, 50, 100, 200, 400]),
  }),
  ask({ asked, rms }) {
    const { root2, root3 } = BY_HAND;
    const peak = sineWave({ rms }, root2)('peak');
    const toPeak = asked === 'peak';
    const [given, answer] = toPeak ? [rms, peak] : [peak, rms];
    const [known, wanted] = toPeak ? ['実効値', '最大値'] : ['最大値', '実効値'];
    const by = (factor: number) => (toPeak ? given * factor : given / factor);
    return {
      stem: say`${known}が ${given} V の正弦波交流電圧の${wanted}［V］は。`,
      ...numberChoices(
        [answer, '最大値が実効値の √2 倍になっている。'],
        [
          [by(1 / root2), '√2 を掛けるか，√2 で割るかが逆である。'],
          [by(root3), '√2 でなく，三相の計算に使う √3 を使っている。'],
          [by(2), '√2 でなく，2 を使っている。'],
          [given, '最大値と実効値が等しいのは，直流の場合である。'],
          [by(2 * root2), '最大値を，波の山から谷までの幅と取り違えている。'],
        ],
      ),
      point: '正弦波の最大値は，実効値の √2 倍である。',
      working: [
        toPeak
          ? say`最大値：${rms}×${root2} ${comesTo(peak)} V`
          : say`実効値：{${peak}}/{${root2}} = ${rms} V`,
      ],
      remember: 'ふだん 100 V と呼ぶのは実効値で，その最大値は約 141 V。',
      source: '正弦波交流の実効値の定義',
    };
  },
});

export const frequencies = [changedFrequency, coilReactance, peakAndRms];
