import * as v from 'valibot';
import { BEND_RADII, INSERTION_DEPTHS, SUPPORT_SPANS } from '../../../electrical';
import type { Supported } from '../../../electrical';
import { keysOf } from '../../../lists';
import { num } from '../../../text';
import { numericOptions } from '../../numeric';
import { defineTemplate } from '../../template';
import { rowOf } from '../shared/givens';

const SUPPORTING: Record<Supported, string> = {
  cabtyre: 'ケーブル工事で，キャブタイヤケーブルを壁に沿って水平に取り付ける',
  showWindowCord: '乾燥したショウウィンドーの中で，コードを留め具で木材に取り付ける',
  neonWire: 'ネオン放電灯の管灯回路で，ネオン電線をがいしで支持する',
  resinConduit: '合成樹脂管工事で，硬質ポリ塩化ビニル電線管をサドルで壁に固定する',
  cable: 'ケーブル工事で，VVRを天井の下面に沿って取り付ける',
  insulator: 'がいし引き工事で，絶縁電線を造営材の側面に沿って取り付ける',
  lightingDuct: 'ライティングダクトを天井に取り付ける',
  metalDuct: '金属ダクトを造営材に水平に取り付ける',
  busDuct: 'バスダクトを造営材に水平に取り付ける',
  verticalCable: '接触防護措置を施した場所で，VVRを壁に沿って垂直に取り付ける',
};

/** One well-known holder of each value, to say what a wrong choice belongs to. */
const LADDER: Supported[] = ['cable', 'resinConduit', 'metalDuct', 'cabtyre', 'verticalCable'];

const longestSpan = (id: string, skill: string, subjects: Supported[]) =>
  defineTemplate({
    id,
    skill,
    givens: v.object({ supported: rowOf(SUPPORT_SPANS) }),
    roll: random => ({ supported: random.pick(subjects) }),
    ask({ supported }) {
      const outcome = (one: Supported) =>
        [SUPPORT_SPANS[one].mostM, `${SUPPORT_SPANS[one].name}の限度である。`] as const;
      const { name, mostM, article } = SUPPORT_SPANS[supported];
      return {
        stem: `${SUPPORTING[supported]}。「電気設備の技術基準の解釈」が認める支持点間の距離の最大値［m］は。`,
        ...numericOptions(outcome(supported), LADDER.map(outcome)),
        point: `${name}は，${mostM} m 以下ごとに支持する。`,
        working: [],
        remember: 'キャブタイヤ 1 m，合成樹脂管 1.5 m，ケーブル 2 m，金属ダクト 3 m。',
        source: `電技解釈 第${article}条`,
      };
    },
  });

const cableBend = defineTemplate({
  id: 'cable-bend-radius',
  skill: 'cable-work',
  givens: v.object({ outerMm: v.number() }),
  roll: random => ({ outerMm: random.pick([12, 14, 16, 18, 20, 24]) }),
  ask({ outerMm }) {
    const { cable, singleCoreCable } = BEND_RADII;
    return {
      stem: `仕上り外径 ${outerMm} mm の3心の 600V ビニル絶縁ビニルシースケーブル丸形を曲げる。屈曲部の内側の半径の最小値［mm］は。`,
      ...numericOptions(
        [outerMm * cable.times, `仕上り外径の ${cable.times} 倍である。`],
        [
          [(outerMm * cable.times) / 2, '外径ではなく，その半分を 6 倍している。'],
          [outerMm * singleCoreCable.times, '8 倍は，単心のケーブルの値である。'],
          [outerMm * cable.times * 2, '半径ではなく，曲げの直径を求めている。'],
          [outerMm * 4, '外径の 4 倍では曲げがきつく，被覆を傷める。'],
          [outerMm * 10, '10 倍まで大きくする必要はない。'],
          [outerMm * 5, '外径の 5 倍では，まだ足りない。'],
        ],
      ),
      point: `多心のケーブルは，内側の半径を外径の ${cable.times} 倍以上にして曲げる。`,
      working: [`${outerMm} × ${cable.times} = ${outerMm * cable.times} mm`],
      remember: 'ケーブルは外径の 6 倍，電線管は内径の 6 倍。',
      source: '公共建築工事標準仕様書（電気設備工事編）2.10.4',
    };
  },
});

const insertionDepth = defineTemplate({
  id: 'resin-conduit-insertion',
  skill: 'plastic-conduit-work',
  givens: v.object({ outerMm: v.number(), glue: rowOf(INSERTION_DEPTHS) }),
  roll: random => ({
    outerMm: random.pick([18, 22, 26, 34, 42, 48, 60]),
    glue: random.pick(keysOf(INSERTION_DEPTHS)),
  }),
  ask({ outerMm, glue }) {
    const using = { glued: '接着剤を使う', unglued: '接着剤を使わない' };
    const outcome = (one: typeof glue) =>
      [
        outerMm * INSERTION_DEPTHS[one],
        `外径の ${INSERTION_DEPTHS[one]} 倍で，${using[one]}ときの値である。`,
      ] as const;
    const times = INSERTION_DEPTHS[glue];
    return {
      stem: `外径 ${outerMm} mm の硬質ポリ塩化ビニル電線管どうしを，差込み接続する。${using[glue]}とき，差込み深さの最小値［mm］は。`,
      ...numericOptions(outcome(glue), [
        ...keysOf(INSERTION_DEPTHS).map(outcome),
        [outerMm, '外径そのままで，倍率を掛けていない。'],
        [outerMm * 1.5, '1.5 は支持点間の距離［m］の数字で，差込み深さの倍率ではない。'],
        [outerMm * 0.6, '外径の半分に 1.2 を掛けている。'],
        [outerMm * 0.4, '外径の半分に 0.8 を掛けている。'],
        [outerMm * 2, '2 は管の厚さ［mm］の数字で，差込み深さの倍率ではない。'],
      ]),
      point: `${using[glue]}ときは，管の外径の ${times} 倍以上差し込む。`,
      working: [`${outerMm} × ${times} = ${num(outerMm * times)} mm`],
      remember: '差込みは外径の 1.2 倍，接着剤を使えば 0.8 倍。',
      source: '電技解釈 第158条',
    };
  },
});

export const dimensionTemplates = [
  longestSpan('support-span', 'mixed-method-rules', keysOf(SUPPORT_SPANS)),
  longestSpan('cable-support-span', 'cable-work', ['cable', 'verticalCable', 'cabtyre']),
  cableBend,
  insertionDepth,
];
