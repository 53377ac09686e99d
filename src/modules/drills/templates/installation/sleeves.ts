import * as v from 'valibot';
import { CRIMP_MARKS, sleeveFor } from '../../../wiring';
import type { CrimpMark, WireSize } from '../../../wiring';
import { defineTemplate } from '../../template';
import { bothForms, NO_SETUP } from '../shared/judged';

const SKILL = 'sleeve-size-and-mark';

const joint = v.object({ of16: v.number(), of20: v.number() });
type Joint = v.InferOutput<typeof joint>;

const sleeveOf = ({ of16, of20 }: Joint) =>
  sleeveFor([...Array<WireSize>(of16).fill('1.6mm'), ...Array<WireSize>(of20).fill('2.0mm')]);

function markOf(wires: Joint): CrimpMark {
  const sleeve = sleeveOf(wires);
  if (!sleeve) throw new Error('No ring sleeve takes these wires');
  return sleeve.mark;
}

/** The joints of a 小 or 中 sleeve. Counting points would misjudge some of those that need 大. */
const everydayJoints = () =>
  [0, 1, 2, 3, 4]
    .flatMap(of20 => [0, 1, 2, 3, 4, 5].map(of16 => ({ of16, of20 })))
    .filter(wires => (sleeveOf(wires)?.size ?? '大') !== '大');

const pointsOf = ({ of16, of20 }: Joint) => of16 + 2 * of20;

/** The neighbouring mark that is most easily taken for the right one. */
function slipFor(wires: Joint): CrimpMark {
  const slips = {
    '○': '小',
    小: pointsOf(wires) < 4 ? '○' : '中',
    中: pointsOf(wires) < 7 ? '小' : '大',
    大: '中',
  } as const;
  return slips[markOf(wires)];
}

const wiresText = ({ of16, of20 }: Joint) =>
  [of20 && `2.0 mm ${of20}本`, of16 && `1.6 mm ${of16}本`].filter(Boolean).join('と ');

const crimpText = (mark: CrimpMark) => `${mark === '○' ? '小' : mark}スリーブで刻印「${mark}」`;

const worked = (wires: Joint) =>
  `${wiresText(wires)}は ${pointsOf(wires)} 点で${pointsOf(wires) > 7 ? 'も例外として' : ''}，${crimpText(markOf(wires))}となる。`;

const TEACHING = {
  point: 'スリーブと刻印は，1か所でつなぐ電線の太さと本数で決まる。',
  working: [
    '目安として，1.6 mm を 1 点，2.0 mm を 2 点と数える。',
    '2 点は小スリーブで「○」，3～4 点は小スリーブで「小」，5～7 点は中スリーブで「中」である。',
  ],
  remember: '刻印「○」は 1.6 mm 2本だけ。中スリーブは 1.6 mm なら6本，2.0 mm なら4本まで。',
  source: 'JIS C 2806',
};

const twoJoints = defineTemplate({
  id: 'sleeves-for-two-joints',
  skill: SKILL,
  givens: v.object({ a: joint, b: joint }),
  roll(random) {
    const [a, b] = random.sample(everydayJoints(), 2);
    return a && b && { a, b };
  },
  ask({ a, b }) {
    const option = (atA: CrimpMark, atB: CrimpMark) => {
      const slips = [
        { name: 'A', mark: atA, right: markOf(a) },
        { name: 'B', mark: atB, right: markOf(b) },
      ]
        .filter(({ mark, right }) => mark !== right)
        .map(({ name, mark, right }) => {
          const small = CRIMP_MARKS.indexOf(mark) < CRIMP_MARKS.indexOf(right);
          return `${name} の電線に「${mark}」では${small ? '小さ' : '大き'}すぎる。`;
        });
      return {
        text: `A：${crimpText(atA)}\nB：${crimpText(atB)}`,
        rank: CRIMP_MARKS.indexOf(atA) * CRIMP_MARKS.length + CRIMP_MARKS.indexOf(atB),
        reason: slips.join('') || 'A も B も，電線の太さと本数に合っている。',
      };
    };
    return {
      stem: `ボックス内の接続点 A，B を，リングスリーブ（E形）で圧着する。スリーブと圧着マーク（刻印）の選び方として，正しいものは。\nA：直径 ${wiresText(a)}\nB：直径 ${wiresText(b)}`,
      key: option(markOf(a), markOf(b)),
      wrong: [
        option(slipFor(a), markOf(b)),
        option(markOf(a), slipFor(b)),
        option(slipFor(a), slipFor(b)),
      ],
      ...TEACHING,
      working: [...TEACHING.working, `A：${worked(a)}`, `B：${worked(b)}`],
    };
  },
});

const crimps = bothForms({
  id: 'sleeve-crimp',
  skill: SKILL,
  ...NO_SETUP,
  work: v.object({ ...joint.entries, mark: v.picklist(CRIMP_MARKS) }),
  candidates: () =>
    everydayJoints().flatMap(wires =>
      [markOf(wires), slipFor(wires)].map(mark => ({ ...wires, mark })),
    ),
  judge: ({ mark, ...wires }) => ({
    holds: mark === markOf(wires),
    text: `${wiresText(wires)}に対し，${crimpText(mark)}`,
    reason: worked(wires),
  }),
  frame: () => ({
    lead: '絶縁電線の終端をリングスリーブ（E形）で圧着した。電線（直径と本数），スリーブ及び刻印の対応が',
    ...TEACHING,
  }),
});

export const sleeveTemplates = [twoJoints, ...crimps];
