import * as v from 'valibot';
import type { Figure } from '../../../course';
import {
  multimeter,
  MULTIMETER_RANGES,
  SCALE_DIVISIONS,
  SCALE_ROWS,
  shareOfOhms,
} from '../../../drawing/meters';
import type { MultimeterRange } from '../../../drawing/meters';
import { keysOf } from '../../../lists';
import { num } from '../../../text';
import { numericOptions } from '../../numeric';
import { defineTemplate } from '../../template';
import { crossed } from '../shared/crossed';
import { rowOf } from '../shared/givens';
import { publishedPaper } from '../shared/sources';

const SKILL = 'multimeter-use';
const SHOWN = 'アナログ式の回路計で測定したところ，切換つまみと指針は図のようになった。';

const QUANTITIES = {
  acVolts: { name: '交流電圧', unit: 'V', takenFor: 'dcVolts' },
  dcVolts: { name: '直流電圧', unit: 'V', takenFor: 'acVolts' },
  dcMilliamps: { name: '直流電流', unit: 'mA', takenFor: 'dcVolts' },
  ohms: { name: '抵抗', unit: 'Ω', takenFor: 'dcVolts' },
} as const;

const range = rowOf(MULTIMETER_RANGES);
const rangesFor = (...wanted: string[]) =>
  keysOf(MULTIMETER_RANGES).filter(one => wanted.includes(MULTIMETER_RANGES[one].measures));

/** The row whose full scale is the range's own, or else ten times more or less. */
const rowFor = (size: number) =>
  SCALE_ROWS.find(full => [size, size * 10, size / 10].includes(full)) ?? size;

export const ohmmeterFigure = (chosen: MultimeterRange, mark: number): Figure => ({
  image: multimeter(chosen, shareOfOhms(mark)),
  alt: `回路計。つまみは ${chosen} にあり，指針は Ω の目盛の ${mark} を指す`,
});

const evenScale = defineTemplate({
  id: 'multimeter-even-scale',
  skill: SKILL,
  givens: v.object({ range, divisions: v.number() }),
  roll: random => ({
    range: random.pick(rangesFor('acVolts', 'dcVolts', 'dcMilliamps')),
    // Between the numerals, so that the needle hides none.
    divisions: random.pick([7, 8, 12, 13, 17, 18, 22, 23]),
  }),
  ask({ range: chosen, divisions }) {
    const { measures, size } = MULTIMETER_RANGES[chosen];
    const quantity = QUANTITIES[measures];
    const mistaken = QUANTITIES[quantity.takenFor];
    const on = (full: number) => num((full * divisions) / SCALE_DIVISIONS);
    const row = rowFor(size);
    const otherRow = SCALE_ROWS.find(full => full !== row) ?? row;
    const readings = SCALE_ROWS.map(full => `${full} の目盛で ${on(full)}`).join('，');
    return {
      stem: `${SHOWN}この測定の結果は。`,
      figure: {
        image: multimeter(chosen, divisions / SCALE_DIVISIONS),
        alt: `回路計。つまみは ${chosen} にあり，指針は最大が ${readings} を指す`,
      },
      ...crossed(
        [
          {
            right: quantity.name,
            wrong: mistaken.name,
            slip: `${chosen} は，${mistaken.name}のレンジではない。`,
          },
          { right: on(size), wrong: on(otherRow), slip: `最大が ${otherRow} の目盛を読んでいる。` },
        ],
        ([name, value]) =>
          `${name} ${value} ${(name === quantity.name ? quantity : mistaken).unit}`,
        'レンジの種類と最大値に合った読み方である。',
      ),
      point: 'レンジの数字は，指針が右端まで振れたときの値である。',
      working: [
        `つまみは ${chosen} なので，右端が ${size} ${quantity.unit} の${quantity.name}を測っている。`,
        `最大が ${row} の目盛を読むと ${on(row)} である。`,
        ...(row === size ? [] : [`${on(row)} × ${size / row} = ${on(size)} ${quantity.unit}`]),
      ],
      remember: 'AC は交流，DC は直流。先につまみを見て，それから目盛を選ぶ。',
      source: publishedPaper('2024年下期'),
    };
  },
});

const ohmScale = defineTemplate({
  id: 'multimeter-ohm-scale',
  skill: SKILL,
  givens: v.object({ range, mark: v.number() }),
  roll: random => ({ range: random.pick(rangesFor('ohms')), mark: random.pick([2, 10, 20, 50]) }),
  ask({ range: chosen, mark }) {
    const { size } = MULTIMETER_RANGES[chosen];
    const [topRow] = SCALE_ROWS;
    return {
      stem: `${SHOWN}測定した抵抗の値［Ω］は。`,
      figure: ohmmeterFigure(chosen, mark),
      ...numericOptions(
        [mark * size, 'Ω の目盛の読みに，レンジの倍率を掛けた値である。'],
        [
          [mark, '倍率を掛け忘れている。'],
          [mark / size, '倍率で割っている。'],
          [mark + size, '倍率を足している。'],
          [
            Math.round((shareOfOhms(mark) * topRow) / 5) * 5 * size,
            `最大が ${topRow} の，電圧と電流の目盛を読んでいる。`,
          ],
          [mark * size * 10, '倍率を1桁大きく取り違えている。'],
        ],
        3,
      ),
      point: '抵抗は，一番上の Ω の目盛の読みに倍率を掛ける。',
      working: [
        `Ω の目盛は右端が 0 で，指針は ${mark} を指している。`,
        `レンジは ${chosen} なので，${mark} × ${num(size)} = ${num(mark * size)} Ω`,
      ],
      remember: `倍率は掛ける。×1k は ${num(1000)} 倍。`,
      source: publishedPaper('2024年上期，2025年上期'),
    };
  },
});

const bestRange = defineTemplate({
  id: 'multimeter-best-range',
  skill: SKILL,
  givens: v.object({ measures: v.picklist(['acVolts', 'dcVolts']), volts: v.number() }),
  roll: random =>
    random.chance(0.5)
      ? { measures: 'acVolts' as const, volts: random.pick([24, 100, 200, 400]) }
      : { measures: 'dcVolts' as const, volts: random.pick([6, 12, 24, 110, 300]) },
  ask({ measures, volts }) {
    const sizeOf = (one: MultimeterRange) => MULTIMETER_RANGES[one].size;
    const { name, takenFor } = QUANTITIES[measures];
    const smallestFitting = (kind: string) =>
      rangesFor(kind)
        .filter(one => sizeOf(one) > volts)
        .reduce((best, one) => (sizeOf(one) < sizeOf(best) ? one : best));
    const best = smallestFitting(measures);
    const misfit = (one: MultimeterRange) => ({
      text: one,
      reason: `最大が ${sizeOf(one)} V では，${sizeOf(one) < volts ? '指針が振り切れて計器を傷める' : '振れが小さく，誤差が大きくなる'}。`,
    });
    return {
      stem: `約 ${volts} V と分かっている${name}を，アナログ式の回路計でなるべく正確に測りたい。最も適切なレンジは。`,
      key: { text: best, reason: `${volts} V を測れる${name}のレンジのうち，最も小さい。` },
      wrong: [
        { text: smallestFitting(takenFor), reason: `${QUANTITIES[takenFor].name}のレンジである。` },
        ...rangesFor(measures).map(misfit),
      ],
      point: '予想される値のすぐ上（直近上位）のレンジを選ぶ。',
      working: [
        `${name}のレンジは ${rangesFor(measures).join('，')} である。`,
        `${volts} V より大きいもののうち，最も小さいのは ${best} である。`,
      ],
      remember: '値の見当が付かないときは，最大のレンジから順に下げる。',
      source: publishedPaper('2023年上期'),
    };
  },
});

export const multimeterTemplates = [evenScale, ohmScale, bestRange];
