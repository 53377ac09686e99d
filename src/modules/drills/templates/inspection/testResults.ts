import * as v from 'valibot';
import {
  CLASS_D_MOST_V,
  earthingClassFor,
  mostEarthOhms,
  QUICK_TRIP_EARTHING,
} from '../../../electrical';
import { keysOf } from '../../../lists';
import type { Random } from '../../../random';
import { roundTo } from '../../../text';
import { defineTemplate } from '../../template';
import { crossed, lettered } from '../shared/crossed';
import { rowOf } from '../shared/givens';
import { oddOneOut } from '../shared/judged';
import { bandWordsOf, CIRCUITS, leastMegohmsOf, mistakenMegohmsOf } from './circuits';

const SKILL = 'judge-test-results';
const { withinSeconds, mostOhms: easedOhms } = QUICK_TRIP_EARTHING;

/** Each must be earthed, and lacks a leakage breaker only where the law lets it. */
const MACHINES = {
  dehumidifier: {
    name: '湿気の多い倉庫に据えた除湿機',
    circuit: 'twoWire100',
    trips: [undefined, 0.1],
  },
  waterHeater: { name: '屋外に据えた電気温水器', circuit: 'threeWire200', trips: [0.1, 1] },
  lathe: {
    name: '乾燥したコンクリートの床に据えた旋盤',
    circuit: 'threePhase200',
    trips: [undefined, 0.1, 0.5, 1],
  },
  blower: { name: 'コンクリートの床に据えた送風機', circuit: 'threePhase400', trips: [0.1, 1] },
} as const;

const site = v.object({ machine: rowOf(MACHINES), tripSeconds: v.optional(v.number()) });
const result = v.object({ ohms: v.number(), megohms: v.number() });
type Site = v.InferOutput<typeof site>;
type Result = v.InferOutput<typeof result>;

function rollSite(random: Random): Site {
  const machine = random.pick(keysOf(MACHINES));
  return { machine, tripSeconds: random.pick(MACHINES[machine].trips) };
}

function limitsAt({ machine, tripSeconds }: Site) {
  const { circuit } = MACHINES[machine];
  const earthing = earthingClassFor(CIRCUITS[circuit].workingV);
  const ohms = mostEarthOhms(earthing, tripSeconds);
  const tripping = `${withinSeconds} 秒以内に遮断${ohms === easedOhms ? 'される' : 'されない'}`;
  return { circuit, earthing, ohms, tripping, megohms: leastMegohmsOf(circuit) };
}

const situation = ({ machine }: Site) =>
  `${MACHINES[machine].name}を，${CIRCUITS[MACHINES[machine].circuit].name}につなぎ，金属製外箱を接地した。`;

const provisoOf = ({ tripSeconds }: Site) =>
  tripSeconds
    ? `電路には，定格感度電流 30 mA，動作時間 ${tripSeconds} 秒の漏電遮断器があるものとする。`
    : '地絡のときに電路を遮断する装置はないものとする。';

function teaching(at: Site) {
  const { circuit, earthing, ohms, tripping, megohms } = limitsAt(at);
  return {
    point: '接地抵抗は上限以下，絶縁抵抗は下限以上であることの両方が要る。',
    working: [
      `使用電圧 ${CIRCUITS[circuit].workingV} V の機器には，${earthing}種接地工事を施す。`,
      `地絡が ${tripping}ので，接地抵抗値は ${ohms} Ω 以下。`,
      `${bandWordsOf(circuit)}なので，絶縁抵抗値は ${megohms} MΩ 以上。`,
    ],
    remember:
      '接地抵抗は小さいほど，絶縁抵抗は大きいほどよい。500 Ω でよいのは，0.5 秒以内に切れるときだけ。',
    source: '電技省令 第58条，電技解釈 第17条，第29条',
  };
}

function resultsAt(at: Site): Result[] {
  const { ohms, megohms } = limitsAt(at);
  return [0.3, 0.6, 0.8, 1, 1.2, 1.5].flatMap(earthShare =>
    [0.5, 0.8, 1, 1.5, 4, 15].map(insulationShare => ({
      ohms: roundTo(ohms * earthShare, 0),
      megohms: roundTo(megohms * insulationShare, 2),
    })),
  );
}

function findings({ ohms, megohms }: Result, at: Site) {
  const limits = limitsAt(at);
  const [earthed, insulated] = [ohms <= limits.ohms, megohms >= limits.megohms];
  return [
    {
      passes: earthed,
      text: `接地抵抗 ${ohms} Ω は ${limits.ohms} Ω ${earthed ? '以下である' : 'を超える'}。`,
    },
    {
      passes: insulated,
      text: `絶縁抵抗 ${megohms} MΩ は ${limits.megohms} MΩ ${insulated ? '以上である' : 'に満たない'}。`,
    },
  ];
}

const amongResults = oddOneOut({
  id: 'test-results',
  skill: SKILL,
  setup: site,
  work: result,
  rollSetup: rollSite,
  candidates: (_, at) => resultsAt(at),
  judge(measured, at) {
    const found = findings(measured, at);
    const failed = found.filter(({ passes }) => !passes);
    return {
      holds: !failed.length,
      about: `${measured.ohms}`,
      text: `接地抵抗 ${measured.ohms} Ω，絶縁抵抗 ${measured.megohms} MΩ`,
      reason: (failed.length ? failed : found).map(({ text }) => text).join(''),
    };
  },
  frame: at => ({
    lead: `${situation(at)}外箱の接地抵抗と電路の絶縁抵抗の測定値の組合せのうち，電気設備の技術基準とその解釈に`,
    words: ['**適合する**', '適合しない'],
    proviso: provisoOf(at),
    ...teaching(at),
  }),
});

const oneResult = defineTemplate({
  id: 'test-result-verdict',
  skill: SKILL,
  givens: v.object({ at: site, measured: result }),
  roll(random) {
    const at = rollSite(random);
    return { at, measured: random.pick(resultsAt(at)) };
  },
  ask({ at, measured }) {
    const mark = (passes: boolean) => (passes ? '良' : '不良');
    return {
      stem: `${situation(at)}接地抵抗は ${measured.ohms} Ω，電路の絶縁抵抗は ${measured.megohms} MΩ であった。判定として，正しいものは。\nただし，${provisoOf(at)}`,
      ...crossed(
        findings(measured, at).map(({ passes, text }) => ({
          right: mark(passes),
          wrong: mark(!passes),
          slip: text,
        })),
        ([earth, insulation]) => `接地抵抗は${earth}，絶縁抵抗は${insulation}`,
        '接地抵抗を上限と，絶縁抵抗を下限と，正しく比べている。',
      ),
      ...teaching(at),
    };
  },
});

const criteria = defineTemplate({
  id: 'test-criteria',
  skill: SKILL,
  givens: site,
  roll: rollSite,
  ask(at) {
    const { circuit, earthing, ohms, tripping, megohms } = limitsAt(at);
    const parts = [
      {
        right: `${earthing}種`,
        wrong: earthing === 'D' ? 'C種' : 'D種',
        slip: `使用電圧が ${CLASS_D_MOST_V} V ${earthing === 'D' ? '以下な' : 'を超える'}ので${earthing}種である。`,
      },
      {
        right: `${ohms}`,
        wrong: `${ohms === easedOhms ? mostEarthOhms(earthing) : easedOhms}`,
        slip: `${tripping}ので，上限は ${ohms} Ω である。`,
      },
      {
        right: `${megohms}`,
        wrong: `${mistakenMegohmsOf(circuit)}`,
        slip: `絶縁抵抗の下限は ${megohms} MΩ である。`,
      },
    ];
    return {
      stem: `${situation(at)}検査の基準となる，接地工事の種類 A，接地抵抗の上限 B［Ω］，絶縁抵抗の下限 C［MΩ］の組合せとして，正しいものは。\nただし，${provisoOf(at)}`,
      ...crossed(parts, lettered, '使用電圧，遮断の速さ，対地電圧のどれにも合っている。'),
      ...teaching(at),
    };
  },
});

export const testResultTemplates = [amongResults, oneResult, criteria];
