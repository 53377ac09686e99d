import * as v from 'valibot';
import { CONDUIT_NAMES, earthingExemptionOf, longestUnearthedM } from '../../../electrical';
import type { Machine } from '../../../electrical';
import { keysOf } from '../../../lists';
import { rowOf } from '../shared/givens';
import { bothForms, MAY_OMIT } from '../shared/judged';
import type { Verdict } from '../shared/judged';
import { SUPPLIES } from './supplies';

const SITES = {
  wood: { text: '乾燥した木製の床の上で取り扱う', moisture: 'dry', onInsulatingFloor: true },
  concrete: { text: '乾燥した場所のコンクリートの床に置く', moisture: 'dry' },
  damp: { text: '湿気の多い場所（水気はない）の土間に置く', moisture: 'damp' },
  wet: { text: '水気のある場所のコンクリートの床に置く', moisture: 'wet' },
} as const;

const RUNS = {
  dryPipe: { name: '金属管', site: '乾燥した場所', method: 'metalConduit', moisture: 'dry' },
  dampPipe: {
    name: '金属管',
    site: '湿気が多く人が容易に触れる場所',
    method: 'metalConduit',
    moisture: 'damp',
  },
  guardedPipe: {
    name: '金属管',
    site: '湿気は多いが簡易接触防護措置を施した場所',
    method: 'metalConduit',
    moisture: 'damp',
    guarded: true,
  },
  flexible: {
    name: CONDUIT_NAMES.F2,
    site: '乾燥した場所',
    method: 'flexibleConduit2',
    moisture: 'dry',
  },
  raceway: { name: '1種金属製線ぴ', site: '乾燥した場所', method: 'metalRaceway', moisture: 'dry' },
} as const;

const machineGiven = v.object({ supply: rowOf(SUPPLIES), site: rowOf(SITES) });
const runGiven = v.object({ supply: rowOf(SUPPLIES), run: rowOf(RUNS), lengthM: v.number() });

function whyEarthed({ moisture, toEarthV }: Machine, milliamps: number): string {
  const dull = `${milliamps} mA の漏電遮断器も 15 mA 以下の条件に合わず，省略できない。`;
  return {
    dry: `対地電圧 ${toEarthV} V は 150 V を超え，コンクリートは絶縁性の床ではない。${dull}`,
    damp: `湿気の多い場所は，乾燥した場所に当たらない。${dull}`,
    wet: '水気のある場所では，対地電圧が低くても，漏電遮断器があっても省略できない。',
  }[moisture];
}

function judgeMachine(given: v.InferOutput<typeof machineGiven>, milliamps: number): Verdict {
  const [supply, site] = [SUPPLIES[given.supply], SITES[given.site]];
  const machine = { ...supply, ...site, leakageBreaker: { milliamps, seconds: 0.1 } };
  const exemption = earthingExemptionOf(machine);
  return {
    holds: !!exemption,
    about: given.site,
    text: `${site.text}，${supply.text}の電動機の鉄台`,
    reason: exemption ? `${exemption.condition}ので，省略できる。` : whyEarthed(machine, milliamps),
  };
}

function judgeRun(given: v.InferOutput<typeof runGiven>): Verdict {
  const [supply, run] = [SUPPLIES[given.supply], RUNS[given.run]];
  const longest = longestUnearthedM({ ...supply, ...run });
  const limit = longest ? `${longest} m 以下に限り省略できる` : '短くても省略できない';
  return {
    holds: given.lengthM <= longest,
    about: given.run,
    text: `${run.site}で，${supply.text}の配線に使う全長 ${given.lengthM} m の${run.name}`,
    reason: `${run.site}の${run.name}は，対地電圧 ${supply.toEarthV} V では，${limit}。`,
  };
}

export const earthingOmissionTemplates = bothForms({
  id: 'earthing-omitted',
  skill: 'earthing-omission',
  setup: v.object({ milliamps: v.number() }),
  work: v.union([machineGiven, runGiven]),
  rollSetup: random => ({ milliamps: random.pick([15, 30]) }),
  candidates: random =>
    keysOf(SUPPLIES).flatMap(supply => [
      ...keysOf(SITES).map(site => ({ supply, site })),
      // Steel conduit in a dry place is what the paper nearly always asks.
      ...(['dryPipe', 'dryPipe', ...random.sample(keysOf(RUNS), 2)] as const).map(run => ({
        supply,
        run,
        lengthM: random.pick([2, 4, 5, 6, 8, 10]),
      })),
    ]),
  judge: (work, { milliamps }) => ('site' in work ? judgeMachine(work, milliamps) : judgeRun(work)),
  frame: ({ milliamps }) => ({
    lead: '工場の屋内に設ける次の設備のうち，D種接地工事を',
    words: MAY_OMIT,
    proviso: `電路の漏電遮断器は定格感度電流 ${milliamps} mA，動作時間 0.1 秒の電流動作型とし，記載のない措置は施さないものとする。`,
    point: '機器は場所と対地電圧で，管や線ぴは長さも加えて判断する。',
    working: [
      '機器は，乾燥した場所で対地電圧 150 V 以下のときや，乾燥した木製の床の上で省略できる。',
      '15 mA 以下，0.1 秒以下の漏電遮断器があれば，水気のある場所以外の機器も省略できる。管には関係しない。',
    ],
    remember: '金属管は「乾燥で 4 m，150 V 以下なら 8 m」。コンクリートは絶縁性の床ではない。',
    source: '電技解釈 第29条，第159条，第160条，第161条',
  }),
});
