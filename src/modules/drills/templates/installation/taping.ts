import * as v from 'valibot';
import { isTapedEnough, LAYERS_PER_WRAP, TAPES } from '../../../electrical';
import type { Taping } from '../../../electrical';
import { keysOf } from '../../../lists';
import { rowOf } from '../shared/givens';
import { bothForms, NO_SETUP } from '../shared/judged';
import type { Verdict } from '../shared/judged';

/** Ways of finishing a joint that the table of wraps does not cover. */
const OTHER_FINISHES = {
  connector: {
    holds: true,
    text: '差込形コネクタでつなぎ，テープは使わなかった。',
    reason: '差込形コネクタは本体に絶縁効力があるので，テープは要らない。',
  },
  cap: {
    holds: true,
    text: 'リングスリーブに適合する絶縁キャップをかぶせ，テープは使わなかった。',
    reason: '絶縁キャップに十分な絶縁効力があるので，テープは要らない。',
  },
  bare: {
    holds: false,
    text: 'リングスリーブを合成樹脂製のボックスに収め，テープもキャップも使わなかった。',
    reason: 'リングスリーブは裸の金属である。ボックスの材質にかかわらず，絶縁物で覆う。',
  },
  unlapped: {
    holds: false,
    text: 'リングスリーブに，ビニルテープ（厚さ約 0.2 mm）を，縁が重ならないように1層だけ巻いた。',
    reason: '1層では薄く，すき間もできる。テープは半幅以上重ねて巻く。',
  },
} satisfies Record<string, Verdict>;

const TAPINGS: Taping[] = [
  { tape: 'vinyl', wraps: 1, covered: false },
  { tape: 'vinyl', wraps: 2, covered: false },
  { tape: 'vinyl', wraps: 3, covered: false },
  { tape: 'polyethylene', wraps: 1, covered: false },
  { tape: 'polyethylene', wraps: 2, covered: false },
  { tape: 'selfFusing', wraps: 1, covered: false },
  { tape: 'selfFusing', wraps: 1, covered: true },
];

const turns = (wraps: number) => `${wraps}回（${wraps * LAYERS_PER_WRAP}層）`;

function judgeTaping(taping: Taping): Verdict {
  const { tape, wraps, covered } = taping;
  const { name, thicknessMm, leastWraps, needsCover } = TAPES[tape];
  const holds = isTapedEnough(taping);
  const need = `${turns(leastWraps)}以上${needsCover ? '巻いたうえに保護テープ' : ''}が必要で`;
  const ending = covered ? '巻き，保護テープを重ねた' : '巻いて仕上げた';
  return {
    holds,
    about: tape,
    text: `リングスリーブに，${name}（厚さ約 ${thicknessMm} mm）を半幅重ねで${turns(wraps)}${ending}。`,
    reason: `${name}は${need}，これを${holds ? '満たしている' : '満たしていない'}。`,
  };
}

export const tapingTemplates = bothForms({
  id: 'joint-insulation',
  skill: 'joint-taping',
  ...NO_SETUP,
  work: v.union([
    rowOf(OTHER_FINISHES),
    v.object({ tape: rowOf(TAPES), wraps: v.number(), covered: v.boolean() }),
  ]),
  candidates: () => [...TAPINGS, ...keysOf(OTHER_FINISHES)],
  judge: work => (typeof work === 'string' ? OTHER_FINISHES[work] : judgeTaping(work)),
  frame: () => ({
    lead: 'ボックスの中で，直径 1.6 mm の 600V ビニル絶縁電線どうしを終端接続した。絶縁の仕方が',
    point: '接続部分は，電線の被覆と同等以上に絶縁する。',
    working: [
      '電線の被覆は厚さ 0.8 mm で，テープは半幅ずつ重ねて1回巻くと2層になる。',
      '0.2 mm のテープは2回で 0.8 mm，0.5 mm のテープは1回で 1.0 mm になる。',
    ],
    remember: 'ビニルは2回，ポリエチレンは1回，自己融着は1回と保護テープ。',
    source: '電技解釈 第12条，電気技術者試験センター 公表問題・解答（2023年下期，2024年下期）',
  }),
});
