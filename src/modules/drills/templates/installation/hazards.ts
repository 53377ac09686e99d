import * as v from 'valibot';
import { HAZARDS, isAllowedInHazard } from '../../../electrical';
import type { Hazard, HazardWiring } from '../../../electrical';
import { keysOf } from '../../../lists';
import { rowOf } from '../shared/givens';
import { bothForms, MAY_INSTALL, NO_SETUP, oddOneOut } from '../shared/judged';

const SKILL = 'hazardous-locations';

const SITES: Record<Hazard, string> = {
  explosiveDust: 'アルミニウムの粉（爆燃性粉じん）が積もる場所',
  flammableGas: 'プロパン（可燃性ガス）が滞留する場所',
  combustibleDust: '小麦粉（可燃性粉じん）が舞う場所',
  dangerousGoods: '灯油（危険物）を貯蔵する場所',
};

interface Wiring extends HazardWiring {
  text: string;
  why: string;
}

const WIRINGS = {
  thinSteel: {
    method: 'metalConduit',
    sturdy: true,
    text: '薄鋼電線管による金属管工事',
    why: '薄鋼電線管以上の強度の金属管は，粉じん，ガス，危険物のどの場所にも使える。',
  },
  thickSteel: {
    method: 'metalConduit',
    sturdy: true,
    text: '厚鋼電線管による金属管工事',
    why: '厚鋼電線管は薄鋼電線管より強く，粉じん，ガス，危険物のどの場所にも使える。',
  },
  mineralCable: {
    method: 'cable',
    sturdy: true,
    text: '防護装置に収めないMIケーブルによるケーブル工事',
    why: 'MIケーブルは金属の外装をもち，防護装置に収めなくても使える。',
  },
  guardedCable: {
    method: 'cable',
    sturdy: true,
    text: '鋼管に収めたCVケーブルによるケーブル工事',
    why: '管などの防護装置に収めたケーブルは，粉じん，ガス，危険物のどの場所にも使える。',
  },
  bareCable: {
    method: 'cable',
    sturdy: false,
    text: '防護装置に収めないVVFによるケーブル工事',
    why: 'MIケーブルやがい装のあるケーブル以外は，管などの防護装置に収めなければならない。',
  },
  rigidResin: {
    method: 'resinConduit',
    sturdy: true,
    text: '厚さ 2 mm 以上のVE管による合成樹脂管工事',
    why: '合成樹脂管は，可燃性粉じんと危険物の場所には使えるが，爆燃性粉じんと可燃性ガスの場所には使えない。',
  },
  cdConduit: {
    method: 'resinConduit',
    sturdy: false,
    text: 'CD管による合成樹脂管工事',
    why: 'CD管は燃えやすく，爆発や火災のおそれがある場所には使えない。',
  },
  raceway: {
    method: 'metalRaceway',
    sturdy: false,
    text: '1種金属製線ぴによる金属線ぴ工事',
    why: '線ぴは密閉できず，爆発や火災のおそれがある場所には使えない。',
  },
  insulators: {
    method: 'insulator',
    sturdy: false,
    text: 'ビニル絶縁電線によるがいし引き工事',
    why: 'がいし引き工事は電線が露出するので，爆発や火災のおそれがある場所には使えない。',
  },
} satisfies Record<string, Wiring>;

function judge(id: keyof typeof WIRINGS, hazard: Hazard) {
  const wiring = WIRINGS[id];
  return { holds: isAllowedInHazard(wiring, hazard), text: wiring.text, reason: wiring.why };
}

const TEACHING = {
  point: '特殊場所の配線は，金属管か，防護したケーブルが基本である。',
  working: [
    '薄鋼電線管以上の金属管と，防護装置に収めたケーブル（MIケーブルはそのまま）は，どこにも使える。',
    '可燃性粉じんと危険物の場所に限り，合成樹脂管（厚さ 2 mm 未満の管とCD管を除く）も使える。',
  ],
  remember: '「ガス」と「爆燃性」は，金属管かケーブルだけ。',
};

const pairs = oddOneOut({
  id: 'hazard-and-wiring',
  skill: SKILL,
  ...NO_SETUP,
  work: v.object({ hazard: rowOf(HAZARDS), wiring: rowOf(WIRINGS) }),
  candidates: () =>
    keysOf(HAZARDS).flatMap(hazard => keysOf(WIRINGS).map(wiring => ({ hazard, wiring }))),
  judge: ({ hazard, wiring }) => ({
    ...judge(wiring, hazard),
    about: hazard,
    text: `${SITES[hazard]}での，${WIRINGS[wiring].text}`,
  }),
  frame: () => ({
    lead: '爆発や火災のおそれがある場所の低圧屋内配線で，工事の選び方が',
    ...TEACHING,
    source: '電技解釈 第175条，第176条，第177条',
  }),
});

const wiringsForHazard = bothForms({
  id: 'wirings-for-hazard',
  skill: SKILL,
  setup: rowOf(HAZARDS),
  work: rowOf(WIRINGS),
  rollSetup: random => random.pick(keysOf(HAZARDS)),
  candidates: () => keysOf(WIRINGS),
  judge,
  frame: hazard => ({
    lead: `${SITES[hazard]}に，低圧屋内配線を設ける。次の工事のうち，ここに`,
    words: MAY_INSTALL,
    ...TEACHING,
    source: `電技解釈 第${HAZARDS[hazard].article}条`,
  }),
});

export const hazardTemplates = [pairs, ...wiringsForHazard];
