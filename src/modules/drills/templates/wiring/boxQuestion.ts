import type { Figure, Option } from '../../../course';
import { connectorSet, markedSleeves, sleeveSet } from '../../../drawing/objects';
import { sizeNumber } from '../../../electrical';
import { copies, unique } from '../../../lists';
import type { Random } from '../../../random';
import { CRIMP_MARKS, jointsIn, partsName, SLEEVE_SIZES } from '../../../wiring';
import type { BoxAsk, BoxProblem, Joint, Wiring } from '../../../wiring';
import { boxSlips } from './boxSlips';
import { cableOf } from './fairness';
import type { Posed } from './posed';
import { partSet, wrongSets } from './wrongSets';
import type { PartSet } from './wrongSets';

type Counts = Record<string, number>;

interface Wording extends Pick<Posed, 'asking' | 'point' | 'remember' | 'source'> {
  picture(counts: Counts): Figure;
}

const WORDINGS: Record<BoxAsk, Wording> = {
  sleeves: {
    asking:
      'ボックス内の電線を，すべてリングスリーブで圧着接続する。必要なスリーブの種類と最少個数の組合せとして，正しいものは。',
    point: '接続点 1 か所にスリーブが 1 個。大きさは，集まる電線の太さと本数で決まる。',
    remember: '1.6 mm を 1 点，2.0 mm を 2 点と数えて，4 点までなら小。',
    source: 'JIS C 2806',
    picture: counts => sleeveSet(SLEEVE_SIZES.map(size => ({ size, count: counts[size] ?? 0 }))),
  },
  marks: {
    asking:
      'ボックス内の電線を，最少個数のリングスリーブで圧着接続した。スリーブの種類，個数及び刻印の組合せとして，正しいものは。',
    point: '刻印は，接続点ごとに，集まる電線の太さと本数で決まる。',
    remember: '○は 1.6 mm 2 本のときだけ。そのほかは，スリーブの大きさと同じ刻印になる。',
    source: 'JIS C 2806',
    picture: counts => markedSleeves(CRIMP_MARKS.flatMap(mark => copies(counts[mark] ?? 0, mark))),
  },
  connectors: {
    asking:
      'ボックス内の電線を，すべて差込形コネクタで接続する。必要なコネクタの種類と最少個数の組合せとして，正しいものは。',
    point: '接続点 1 か所にコネクタが 1 個。差込口の数は，集まる電線の本数に合わせる。',
    remember: 'コネクタは色でなく差込口の数で見分ける。通り抜けるだけの線にも 2 本用が要る。',
    picture: counts =>
      connectorSet(
        Object.entries(counts).map(([ports, count]) => ({ ports: Number(ports), count })),
      ),
  },
};

function conditionsOf(joints: Joint[]): string[] {
  const wires = unique(
    joints.flatMap(({ runs }) => runs.map(run => `${cableOf(run)}${sizeNumber(run.size)}`)),
  );
  const thin = wires.filter(wire => wire.endsWith('1.6'));
  const usual = thin.join() === 'VVF1.6' ? ' VVF1.6 ' : '直径 1.6 mm ';
  const unmarked = thin.length ? `太さの傍記がない電線は${usual}` : '電線の太さは図のとおり';
  return [
    wires.length === 1 ? `ボックスに入る電線はすべて ${wires.join('')} ` : unmarked,
    '各区間の電線本数（心線数）は最少',
  ];
}

export function poseBox(problem: BoxProblem, wiring: Wiring, random: Random): Posed {
  const { ask, box } = problem;
  const { picture, ...wording } = WORDINGS[ask];
  const joints = jointsIn(wiring, box);
  function option({ parts }: PartSet, reason: string): Option {
    const counts = Object.fromEntries(
      unique(parts).map(part => [part, parts.filter(one => one === part).length]),
    );
    return { figure: picture(counts), name: partsName(ask, counts), reason };
  }
  const isHeavy = joints.every(({ runs }) => runs.every(({ size }) => size === '5.5mm2'));
  const sizes = joints.map(({ runs }) => runs.length).join('・');
  return {
    ...wording,
    ...(isHeavy && { remember: '5.5 mm² は，2 本なら中，3 本なら大。相ごとに 1 個ずつ要る。' }),
    conditions: conditionsOf(joints),
    notes: joints.some(({ net }) => net.role === 'earth') ? ['接地線の接続も個数に含める。'] : [],
    key: option(
      partSet(ask, joints, []),
      `接続点は ${joints.length} か所で，集まる電線はそれぞれ ${sizes} 本である。`,
    ),
    wrong: wrongSets(ask, joints, boxSlips(problem, wiring), random).map(set =>
      option(set, set.slips.map(({ told }) => told).join('さらに，')),
    ),
  };
}
