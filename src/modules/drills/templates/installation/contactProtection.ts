import * as v from 'valibot';
import { CONTACT_PROTECTIONS } from '../../../electrical';
import { defineTemplate } from '../../template';
import { oddOneOut } from './judged';
import { keysOf, rowOf } from './keys';

const SKILL = 'contact-protection';
const SIDES = { indoors: '屋内で床上', outdoors: '屋外で地表上' };

type Measure = keyof typeof CONTACT_PROTECTIONS;

function teaching(measure: Measure) {
  const { name, indoors, outdoors } = CONTACT_PROTECTIONS[measure];
  return {
    point: `${name}の高さは，屋内 ${indoors} m 以上，屋外 ${outdoors} m 以上である。`,
    working: ['高さが足りないときは，さくやへいを設けるか，金属管に収めるなどして防護する。'],
    remember: '簡易は 1.8 m と 2 m。「簡易」が取れると，どちらも 0.5 m 高くなる。',
    source: '電技解釈 第1条',
  };
}

const leastHeight = defineTemplate({
  id: 'contact-protection-height',
  skill: SKILL,
  givens: v.object({ measure: rowOf(CONTACT_PROTECTIONS), side: rowOf(SIDES) }),
  roll: random => ({
    measure: random.pick(keysOf(CONTACT_PROTECTIONS)),
    side: random.pick(keysOf(SIDES)),
  }),
  ask(asked) {
    const option = ({ measure, side }: typeof asked) => {
      const { name, [side]: metres } = CONTACT_PROTECTIONS[measure];
      return {
        text: metres.toFixed(1),
        rank: metres,
        reason: `${SIDES[side]} ${metres} m 以上は，${name}の高さである。`,
      };
    };
    return {
      stem: `設備を${SIDES[asked.side]}の高い位置に取り付けて，${CONTACT_PROTECTIONS[asked.measure].name}を施したい。必要な高さの最小値［m］は。`,
      key: option(asked),
      wrong: keysOf(CONTACT_PROTECTIONS).flatMap(measure =>
        keysOf(SIDES).map(side => option({ measure, side })),
      ),
      ...teaching(asked.measure),
    };
  },
});

const heights = oddOneOut({
  id: 'contact-protection-met',
  skill: SKILL,
  setup: rowOf(CONTACT_PROTECTIONS),
  work: v.object({ side: rowOf(SIDES), metres: v.number() }),
  rollSetup: random => random.pick(keysOf(CONTACT_PROTECTIONS)),
  candidates: (_, measure) =>
    keysOf(SIDES).flatMap(side =>
      [-2, -1, 0, 1].map(tenths => ({
        side,
        metres: Math.round(CONTACT_PROTECTIONS[measure][side] * 10 + tenths) / 10,
      })),
    ),
  judge({ side, metres }, measure) {
    const least = CONTACT_PROTECTIONS[measure][side];
    const [holds, height] = [metres >= least, `${metres.toFixed(1)} m`];
    return {
      holds,
      text: `${SIDES[side]} ${height}`,
      reason: `${SIDES[side]} ${least} m 以上が必要で，${height} は${holds ? '足りる' : '足りない'}。`,
    };
  },
  frame: measure => ({
    lead: `さくや管を使わず，取付けの高さによって設備に${CONTACT_PROTECTIONS[measure].name}を施す。その高さとして，`,
    proviso: '階段や窓など，設備に手が届く場所は近くにないものとする。',
    ...teaching(measure),
  }),
});

export const contactProtectionTemplates = [leastHeight, heights];
