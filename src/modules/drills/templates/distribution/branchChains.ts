import * as v from 'valibot';
import { PLAIN_OUTLET_AMPS } from '../../../drawing/symbols';
import {
  BASE_AMPACITY,
  BRANCH_RULES,
  branchFaults,
  branchRule,
  conductorLabel,
} from '../../../electrical/distribution';
import type {
  BranchFault,
  BranchProtection,
  ConductorSize,
} from '../../../electrical/distribution';
import type { Random } from '../../../random';
import type { Draft } from '../../draft';
import { defineTemplate } from '../../template';
import { positive } from '../shared/givens';
import { pickedBy } from '../shared/pickedBy';
import { SOURCES } from '../shared/sources';
import { chainFigure } from './figures/branch';
import type { Chain } from './figures/branch';
import { framed, gridSketch } from './figures/grid';
import { amps, conductorSize, wholeCount } from './quantities';
import { branchTable, protectionName, receptacleRange } from './tables';

const WIRES: ConductorSize[] = ['1.6mm', '2.0mm', '2.6mm', '5.5mm2', '8mm2', '14mm2'];
const RECEPTACLES_A = [15, 20, 30, 40, 50];
const FAULT_NAMES = {
  'thin-wire': '細すぎる',
  'small-receptacle': '小さすぎる',
  'large-receptacle': '大きすぎる',
};

const chain = v.object({
  ratingA: positive,
  fuse: v.optional(v.boolean()),
  wire: conductorSize,
  receptacleA: positive,
  count: wholeCount,
});

const isLawful = (one: Chain) => branchFaults(one).length === 0;

export function branchTeaching(protection: BranchProtection) {
  const stressed = (row: number) => BRANCH_RULES[row] === branchRule(protection);
  return {
    point: '過電流遮断器の定格電流で，電線の最小の太さと，使えるコンセントが決まる。',
    remember:
      'コンセントは遮断器と同じ定格か 1 段下まで（20 A ヒューズは 20 A のみ）。電線は太い分にはよい。',
    explanationFigure: framed(gridSketch({ ...branchTable(), stressed })),
    source: SOURCES.branch,
  };
}

/** A verdict on the wire and one on the receptacle. */
function findings(one: Chain) {
  const [rule, faults] = [branchRule(one), branchFaults(one)];
  const finding = (part: string, limit: string, fault?: BranchFault) => ({
    fault,
    text: `${part}は，「${limit}」の条件${fault ? `に対して${FAULT_NAMES[fault]}` : 'を満たす'}。`,
  });
  return [
    finding(
      `${conductorLabel(one.wire)} の電線${one.wire === '5.5mm2' ? '（2.6 mm 相当）' : ''}`,
      `${conductorLabel(rule.leastWire)} 以上`,
      faults.find(fault => fault === 'thin-wire'),
    ),
    finding(
      `${amps(one.receptacleA)} のコンセント`,
      receptacleRange(rule),
      faults.find(fault => fault !== 'thin-wire'),
    ),
  ];
}

function verdictOn(one: Chain): string {
  const [fault] = branchFaults(one);
  if (!fault) return '適切な回路';
  return `${fault === 'thin-wire' ? '電線' : 'コンセント'}が${FAULT_NAMES[fault]}回路`;
}

const reasonFor = (one: Chain) =>
  findings(one)
    .filter(({ fault }) => fault || isLawful(one))
    .map(({ text }) => text)
    .join('');

/** Lawful, or wrong in one part only, and never far from the table's own values. */
function rollChain(random: Random, protection: BranchProtection, lawful: boolean, taken: Chain[]) {
  const rule = branchRule(protection);
  const isNear = (value: number, target: number) => value < 2 * target && 2 * value >= target;
  const candidates = WIRES.filter(wire =>
    isNear(BASE_AMPACITY[wire], BASE_AMPACITY[rule.leastWire]),
  )
    .flatMap(wire =>
      RECEPTACLES_A.map(receptacleA => ({ ...protection, wire, receptacleA, count: 1 })),
    )
    .filter(one => isNear(one.receptacleA, one.ratingA))
    .filter(one => branchFaults(one).length === (lawful ? 0 : 1))
    // Lawful, but trade rules advise against it, so it could be argued either way.
    .filter(one => !(lawful && one.wire === '1.6mm' && one.receptacleA === 20))
    .filter(one => !taken.some(other => reasonFor(other) === reasonFor(one)));
  const picked = random.pick(candidates);
  return { ...picked, count: picked.receptacleA <= 20 ? random.int(1, 2) : 1 };
}

interface Form {
  id: string;
  wantLawful: boolean;
  /** Whether receptacles are drawn as on a plan, rather than described. */
  bySymbol?: boolean;
  /** What protects each of the four circuits; the first is the key's. */
  protections(random: Random): BranchProtection[];
}

function askChains(chains: Chain[], { wantLawful, bySymbol }: Form): Draft {
  const { odd, options } = pickedBy(
    chains,
    one => isLawful(one) === wantLawful,
    one => ({
      figure: chainFigure(one, bySymbol),
      name: verdictOn(one),
      reason: reasonFor(one),
    }),
  );
  const device = chains.some(one => one.fuse) ? '過電流遮断器' : '配線用遮断器';
  return {
    stem: `低圧屋内幹線から，図の 4 つの分岐回路を設ける。${device}の定格電流に対する電線（軟銅線）と${bySymbol ? '，図記号で示す' : ''}コンセントの選び方が，${wantLawful ? '適切な' : '不適切な'}ものは。\nただし，B は配線用遮断器を表す。電線の長さは，分岐点から${device}までが 2 m，そこからコンセントまでが 10 m で，兼用コンセントは使わないものとする。`,
    ...options,
    working: [
      ...(bySymbol
        ? [
            `図記号に電流の傍記がないコンセントは ${amps(PLAIN_OUTLET_AMPS)}。傍記の 2 は口数を表す。`,
          ]
        : []),
      `${protectionName(odd)}の回路を，表と照らし合わせる。`,
      ...findings(odd).map(({ text }) => text),
    ],
    ...branchTeaching(odd),
  };
}

const chainsTemplate = (form: Form) =>
  defineTemplate({
    id: form.id,
    skill: 'branch-circuit-design',
    givens: v.object({ chains: v.pipe(v.array(chain), v.length(4)) }),
    roll(random) {
      const chains: Chain[] = [];
      for (const protection of form.protections(random)) {
        const isKey = chains.length === 0;
        chains.push(rollChain(random, protection, isKey === form.wantLawful, chains));
      }
      return { chains };
    },
    ask: ({ chains }) => askChains(chains, form),
  });

const breakers = (random: Random) =>
  random.shuffle([20, 30, ...random.sample([30, 40, 50], 2)]).map(ratingA => ({ ratingA }));

export const branchChainTemplates = [
  chainsTemplate({ id: 'branch-lawful', wantLawful: true, protections: breakers }),
  chainsTemplate({ id: 'branch-unlawful', wantLawful: false, protections: breakers }),
  chainsTemplate({
    id: 'branch-by-symbol',
    wantLawful: true,
    bySymbol: true,
    protections: random => random.shuffle([20, 30, 30, 30]).map(ratingA => ({ ratingA })),
  }),
  chainsTemplate({
    id: 'branch-with-fuses',
    wantLawful: true,
    protections: random =>
      random.shuffle([
        { ratingA: 20, fuse: true },
        { ratingA: random.pick([20, 30]), fuse: true },
        { ratingA: 20 },
        { ratingA: random.pick([30, 40]) },
      ]),
  }),
];
