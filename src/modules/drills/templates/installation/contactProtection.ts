import * as v from 'valibot';
import { CONTACT_PROTECTIONS } from '../../../electrical';
import { keysOf } from '../../../lists';
import { defineTemplate } from '../../template';
import { rowOf } from '../shared/givens';
import { NO_SETUP, oddOneOut } from '../shared/judged';

const SKILL = 'contact-protection';
const SIDES = {
  indoors: { name: '屋内', above: '床上' },
  outdoors: { name: '屋外', above: '地表上' },
};

const caseGiven = v.object({ measure: rowOf(CONTACT_PROTECTIONS), side: rowOf(SIDES) });
type Case = v.InferOutput<typeof caseGiven>;

const cases = () =>
  keysOf(CONTACT_PROTECTIONS).flatMap(measure => keysOf(SIDES).map(side => ({ measure, side })));

const leastOf = ({ measure, side }: Case) => CONTACT_PROTECTIONS[measure][side];
const nameOf = ({ measure, side }: Case) =>
  `${SIDES[side].name}の${CONTACT_PROTECTIONS[measure].name}`;
const limitOf = (one: Case) => `${SIDES[one.side].above} ${leastOf(one)} m 以上`;

const TEACHING = {
  point: '必要な高さは，「簡易」が付くかどうかと，屋内か屋外かで決まる。',
  working: ['高さが足りないときは，さくやへいを設けるか，金属管に収めるなどして防護する。'],
  remember: '簡易は屋内 1.8 m，屋外 2 m。「簡易」が取れると，どちらも 0.5 m 高くなる。',
  source: '電技解釈 第1条',
};

const leastHeight = defineTemplate({
  id: 'contact-protection-height',
  skill: SKILL,
  givens: caseGiven,
  roll: random => random.pick(cases()),
  ask(asked) {
    const option = (one: Case) => ({
      text: leastOf(one).toFixed(1),
      rank: leastOf(one),
      reason: `${limitOf(one)}は，${nameOf(one)}の高さである。`,
    });
    const { name, above } = SIDES[asked.side];
    return {
      stem: `${name}の設備を高い位置に取り付けることで，${CONTACT_PROTECTIONS[asked.measure].name}を施したい。${above}の高さの最小値［m］は。`,
      key: option(asked),
      wrong: cases().map(option),
      ...TEACHING,
    };
  },
});

/** Each choice has its own limit, or the lowest or the highest would always be the key. */
const heights = oddOneOut({
  id: 'contact-protection-met',
  skill: SKILL,
  ...NO_SETUP,
  work: v.object({ ...caseGiven.entries, metres: v.number() }),
  candidates: () =>
    cases().flatMap(one =>
      [-2, -1, 0, 1].map(tenths => ({
        ...one,
        metres: Math.round(leastOf(one) * 10 + tenths) / 10,
      })),
    ),
  judge({ metres, ...one }) {
    const [holds, height] = [metres >= leastOf(one), `${metres.toFixed(1)} m`];
    return {
      holds,
      about: nameOf(one),
      text: `${nameOf(one)}：${SIDES[one.side].above} ${height}`,
      reason: `${nameOf(one)}は${limitOf(one)}が必要で，${height} は${holds ? '足りる' : '足りない'}。`,
    };
  },
  frame: () => ({
    lead: 'さくや管を使わず，取付けの高さによって設備への接触を防ぐ。措置と高さの組合せとして，',
    proviso: '階段や窓など，設備に手が届く場所は近くにないものとする。',
    ...TEACHING,
  }),
});

export const contactProtectionTemplates = [leastHeight, heights];
