import type { Option } from '../../../course';
import { cableSet } from '../../../drawing/objects';
import { unique } from '../../../lists';
import type { Random } from '../../../random';
import {
  cablesFor,
  cablesName,
  conductorsIn,
  devicesFedBy,
  devicesOn,
  isSwitched,
  netName,
  netNames,
  runBetween,
} from '../../../wiring';
import type { Net, Run, RunProblem, Wiring } from '../../../wiring';
import { cableOf, MOST_CORES, PICTURED_CABLES } from './fairness';
import type { Posed } from './posed';

type Kind = (typeof PICTURED_CABLES)[number];

const SHEATHS: Record<Kind, string> = {
  VVF: '平形の VVF',
  VVR: '灰色で丸形の VVR',
  CV: '黒色で丸形の CV',
};

/** The wires that a candidate may add to the run, likeliest first. */
function surplus(wiring: Wiring, run: Run): string[] {
  const { circuit, nets } = wiring;
  const fed = devicesFedBy(circuit, run);
  const inRun = conductorsIn(wiring, run);
  const takers = (net: Net) => devicesOn(circuit, net).filter(one => fed.includes(one)).length;
  const travelling = (letter?: string) =>
    inRun.some(net => net.role === 'traveller' && net.letter === letter);
  const absent = nets.filter(net => !inRun.includes(net));
  return [
    ...absent.filter(net => !isSwitched(net)).map(net => `この先では使わない${netName(net)}`),
    ...absent
      .filter(({ role, letter }) => role === 'return' && travelling(letter))
      .map(net => `ここを通さずに済む${netName(net)}`),
    ...[...inRun]
      .reverse()
      .filter(net => takers(net) > 1)
      .map(net => `1 本を共用できる${netName(net)}の 2 本目`),
    ...absent
      .filter(({ role, letter }) => role === 'return' && !travelling(letter))
      .map(net => `ここを通らない${netName(net)}`),
    ...(nets.some(({ role }) => role === 'earth') ? [] : ['図にない接地線']),
  ];
}

/** Each count near the key, nearest first, with the slip that leads to it. */
function miscounts(wiring: Wiring, run: Run): { count: number; reason: string }[] {
  const nets = conductorsIn(wiring, run);
  const extra = surplus(wiring, run);
  const fewer = (by: number) => `${netNames(nets.slice(0, by))}を数え落としている。`;
  const more = (by: number) =>
    by <= extra.length
      ? `${extra.slice(0, by).join('と，')}まで数えている。`
      : `必要な電線は ${nets.length} 本で，${by} 本は使い道がない。`;
  return [1, 2, 3]
    .flatMap(by => [
      { count: nets.length + by, reason: more(by) },
      { count: nets.length - by, reason: fewer(by) },
    ])
    .filter(({ count }) => count >= 2);
}

const cables = (kind: Kind, count: number, reason: string): Option => ({
  figure: cableSet(cablesFor(count).map(cores => ({ kind, cores }))),
  name: `${kind} ${cablesName(count)}`,
  reason,
});

/** A run that takes a single cable may be set beside another kind of cable instead. */
function cableOptions(wiring: Wiring, run: Run, right: string, random: Random) {
  const kind = PICTURED_CABLES.find(one => one === cableOf(run)) ?? 'VVF';
  const total = conductorsIn(wiring, run).length;
  const counted = miscounts(wiring, run).filter(({ count }) => count <= MOST_CORES);
  if (total > 3 || (total === 3 && kind === 'VVF' && random.chance(0.7))) {
    const ranked = (count: number, reason: string) => ({
      ...cables(kind, count, reason),
      rank: count,
    });
    return { key: ranked(total, right), wrong: counted.map(one => ranked(one.count, one.reason)) };
  }
  const [miscount] = counted.filter(({ count }) => count <= 3);
  const other = random.pick(PICTURED_CABLES.filter(one => one !== kind));
  const mistaken = `${SHEATHS[other]} である。この区間には${SHEATHS[kind]} を使う。`;
  return {
    key: cables(kind, total, right),
    wrong: [
      cables(other, total, `心線数は合うが，${mistaken}`),
      ...(miscount
        ? [
            cables(kind, miscount.count, miscount.reason),
            cables(other, miscount.count, `心線数が違ううえに，${mistaken}`),
          ]
        : []),
    ],
  };
}

function ruleFor({ circuit }: Wiring, nets: Net[]): string {
  const ends = nets.flatMap(net => (net.role === 'traveller' ? devicesOn(circuit, net) : []));
  if (ends.some(({ type }) => type === 'switch4way')) {
    return '4路スイッチは 3路スイッチの間に入り，両隣のスイッチと連絡線 2 本ずつでつながる。';
  }
  return ends.length
    ? '3路スイッチの間は連絡線が 2 本。0 端子は，一方に非接地側線，もう一方に帰り線。'
    : '白は負荷とコンセントへ，黒はスイッチとコンセントへ。帰り線は記号ごとに 1 本。';
}

export function poseRun(problem: RunProblem, wiring: Wiring, random: Random): Posed {
  const run = runBetween(problem.circuit, problem.run);
  const nets = conductorsIn(wiring, run);
  const total = unique(nets.map(netName)).length > 1 ? `の，合わせて ${nets.length} 本` : '';
  const right = `${netNames(nets)}${total}が通る。`;
  const notes = nets.some(({ role }) => role === 'earth') ? ['接地線も 1 本と数える。'] : [];
  if (problem.ask === 'cables') {
    return {
      asking: '区間の配線に用いるケーブルは。',
      conditions: ['心線数は最少'],
      notes,
      ...cableOptions(wiring, run, right, random),
      point: '区間を通る電線を数え，心線の合計がその本数になるケーブルを選ぶ。',
      remember:
        nets.length > 3
          ? '4 本は 2心を 2 本，5 本は 2心と 3心を 1 本ずつ使う。'
          : ruleFor(wiring, nets),
    };
  }
  const number = (count: number, reason: string) => ({ text: `${count}`, rank: count, reason });
  return {
    asking: '区間に通す電線の最少本数（心線数）は。',
    conditions: [],
    notes,
    key: number(nets.length, right),
    wrong: miscounts(wiring, run).map(({ count, reason }) => number(count, reason)),
    point: '複線図を描き，区間の手前と先を結ぶ電線だけを数える。',
    remember: ruleFor(wiring, nets),
  };
}
