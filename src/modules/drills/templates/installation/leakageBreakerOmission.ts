import * as v from 'valibot';
import { leakageBreakerExemptionOf, MOISTURES } from '../../../electrical';
import type { Machine } from '../../../electrical';
import { keysOf } from '../../../lists';
import { rowOf } from '../shared/givens';
import { bothForms, MAY_OMIT, NO_SETUP } from '../shared/judged';
import { SUPPLIES } from './supplies';

type Measure = Partial<Machine> & { text: string };

const earthed = (earthOhms: number): Measure => ({
  text: `D種接地工事の接地抵抗値が ${earthOhms} Ω のもの`,
  earthOhms,
});

const PLAIN_EARTHS = { earth10: earthed(10), earth30: earthed(30), earth80: earthed(80) };

const MEASURES = {
  ...PLAIN_EARTHS,
  earth3: earthed(3),
  guarded: { text: '簡易接触防護措置を施したもの', guarded: true },
  double: { text: '「電気用品安全法」の適用を受ける二重絶縁構造のもの', doubleInsulated: true },
} satisfies Record<string, Measure>;

export const leakageBreakerTemplates = bothForms({
  id: 'leakage-breaker-omitted',
  skill: 'leakage-breaker-omission',
  ...NO_SETUP,
  work: v.object({ supply: rowOf(SUPPLIES), moisture: rowOf(MOISTURES), measure: rowOf(MEASURES) }),
  candidates: () =>
    keysOf(SUPPLIES).flatMap(supply =>
      keysOf(MOISTURES).flatMap(moisture => {
        const exemptAnyway = leakageBreakerExemptionOf({ ...SUPPLIES[supply], moisture });
        const measures = exemptAnyway ? keysOf(PLAIN_EARTHS) : keysOf(MEASURES);
        return measures.map(measure => ({ supply, moisture, measure }));
      }),
    ),
  judge({ moisture, ...given }) {
    const supply = SUPPLIES[given.supply];
    const measure: Measure = MEASURES[given.measure];
    const exemption = leakageBreakerExemptionOf({ ...measure, ...supply, moisture });
    const danger =
      moisture === 'wet' ? '水気のある場所にあり' : '湿気の多い場所で対地電圧が 150 V を超え';
    return {
      holds: !!exemption,
      text: `${MOISTURES[moisture]}の${supply.text}の機器で，${measure.text}`,
      reason: exemption
        ? `${exemption.condition}ので，省略できる。`
        : `${danger}，接地抵抗値 ${measure.earthOhms} Ω も 3 Ω を超えるので，省略できない。`,
    };
  },
  frame: () => ({
    lead: '工場に設ける，金属製外箱をもつ次の機器のうち，電路の漏電遮断器を',
    words: MAY_OMIT,
    proviso: '記載のない措置は施さないものとする。',
    point: '漏電遮断器を省けるのは，感電の危険が小さい場合だけである。',
    working: [
      '乾燥した場所なら省略できる。湿気の多い場所は，対地電圧 150 V 以下なら省略できる。',
      'それ以外では，簡易接触防護措置，二重絶縁，接地抵抗値 3 Ω 以下などの措置が要る。',
    ],
    remember: '接地で漏電遮断器を省けるのは 3 Ω 以下。10 Ω では省けない。',
    source: '電技解釈 第36条',
  }),
});
