import * as v from 'valibot';
import { DWELLING_APPLIANCE_LEAST_KW } from '../../../electrical';
import { keysOf } from '../../../lists';
import { rowOf } from '../shared/givens';
import { NO_SETUP, oddOneOut } from '../shared/judged';

interface Circuit {
  text: string;
  fault?: string;
}

const SOUND = {
  separate: { text: '配線用遮断器と漏電遮断器を設けた専用回路に，直接接続した' },
  combined: { text: '過負荷保護付の漏電遮断器を設けた専用回路に，直接接続した' },
};

const FAULTY = {
  outlet: {
    text: '過負荷保護付の漏電遮断器を設けた専用回路に，コンセントで接続した',
    fault: 'コンセントは使えない。機器は屋内配線と直接接続する。',
  },
  noLeakageBreaker: {
    text: '配線用遮断器だけを設けた専用回路に，直接接続した',
    fault: '配線用遮断器は地絡を検出しない。漏電遮断器も必要である。',
  },
  noOvercurrentDevice: {
    text: '過負荷保護のない漏電遮断器だけを設けた専用回路に，直接接続した',
    fault: '過負荷保護のない漏電遮断器は過電流を遮断しない。専用の過電流遮断器も必要である。',
  },
  shared: {
    text: '過負荷保護付の漏電遮断器を設けた回路に，他の機器とともに直接接続した',
    fault: '配線は，その機器だけに電気を供給するものでなければならない。',
  },
};

const CIRCUITS = { ...SOUND, ...FAULTY };
const LARGE_KW = [2, 2.2, 2.8, 3.6, 4.5];

export const dwellingApplianceTemplate = oddOneOut({
  id: 'dwelling-appliance-circuit',
  skill: 'dwelling-three-phase',
  ...NO_SETUP,
  work: v.object({ kw: v.number(), circuit: rowOf(CIRCUITS) }),
  // One sound circuit only: three would read alike and leave the faulty one standing out.
  candidates: random => [
    ...[random.pick(LARGE_KW), random.pick([1.2, 1.8])].map(kw => ({
      kw,
      circuit: random.pick(keysOf(SOUND)),
    })),
    ...keysOf(FAULTY).map(circuit => ({ kw: random.pick(LARGE_KW), circuit })),
  ],
  judge({ kw, circuit }) {
    const { text, fault }: Circuit = CIRCUITS[circuit];
    const [power, least] = [`${kw.toFixed(1)} kW`, `${DWELLING_APPLIANCE_LEAST_KW} kW`];
    const breach =
      kw < DWELLING_APPLIANCE_LEAST_KW
        ? `${power} は ${least} 未満なので，住宅では対地電圧 200 V で使えない。`
        : fault;
    return {
      holds: !breach,
      text: `定格消費電力 ${power} の機器を，${text}。`,
      reason:
        breach ?? `${power} は ${least} 以上で，過電流と地絡の保護，専用回路，直接接続がそろう。`,
    };
  },
  frame: () => ({
    lead: '住宅の屋内で，三相 200 V（対地電圧 200 V）の空調機を使えるようにした。工事の内容が',
    proviso: '機器と配線には簡易接触防護措置を施し，絶縁変圧器は使わないものとする。',
    point: '住宅で対地電圧が 150 V を超える機器は，全ての条件を満たすときだけ使える。',
    working: [
      `定格消費電力が ${DWELLING_APPLIANCE_LEAST_KW} kW 以上かを見る。`,
      '専用の回路に，開閉器及び過電流遮断器と，漏電遮断器があるかを見る。',
      'コンセントを使わず，直接接続しているかを見る。',
    ],
    remember: '2 kW 以上，専用回路，漏電遮断器，直接接続。',
    source: '電技解釈 第143条',
  }),
});
