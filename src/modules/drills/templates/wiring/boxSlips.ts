import { unique } from '../../../lists';
import {
  CRIMP_MARKS,
  destinationName,
  devicesFedBy,
  devicesOn,
  isSwitch,
  isSwitched,
  jointsIn,
  jointWires,
  netName,
  partFor,
  SLEEVE_SIZES,
  treeOf,
  wiringsOf,
} from '../../../wiring';
import type { BoxAsk, BoxProblem, Joint, Net, Role, Run, Wiring } from '../../../wiring';

/** A mistake in drawing the joints, or in choosing the part for one. */
export interface Slip {
  told: string;
  /** Two slips about one thing are never made together. */
  about: string;
  /** Shown only when the box invites too few others. */
  rare?: boolean;
  redraw?(joints: Joint[]): Joint[];
  misjudge?(joint: Joint): string | undefined;
}

const changing = (net: Net, change: (joint: Joint) => Joint[]) => (joints: Joint[]) =>
  joints.flatMap(joint => (joint.net === net ? change(joint) : joint));

const adding = (net: Net, ...extra: Run[]) =>
  changing(net, joint => [{ net, runs: [...joint.runs, ...extra] }]);

/** Wires taken where they are not needed, or left out, along one run that leaves the box. */
function runSlips(wiring: Wiring, box: string, run: Run): Slip[] {
  const { circuit } = wiring;
  const fed = devicesFedBy(circuit, run);
  const onOneFrame = unique(fed.map(({ at }) => at)).length === 1;
  const needless: Partial<Record<Role, boolean>> = {
    neutral: fed.some(isSwitch),
    live: fed.some(({ type }) => type === 'load' || type === 'switch3way'),
  };

  return jointsIn(wiring, box).flatMap(({ net, runs }): Slip[] => {
    const [about, name] = [net.id, netName(net)];
    const there = destinationName(circuit, run, box, runs.includes(run) ? net : undefined);
    if (!runs.includes(run)) {
      const told = `${there}へ，要らない${name}を引いている。`;
      return needless[net.role] ? [{ about, told, redraw: adding(net, run) }] : [];
    }
    const takers = devicesOn(circuit, net).filter(device => fed.includes(device));
    const unbridged: Slip = {
      about,
      told: `${there}へ，渡り線を使わずに${name}を ${takers.length} 本引いている。`,
      redraw: adding(net, ...takers.slice(1).map(() => run)),
    };
    const omitted: Slip = {
      about,
      told: `${there}へ行く${name}を数え落としている。`,
      redraw: changing(net, joint => [{ net, runs: joint.runs.filter(one => one !== run) }]),
    };
    return [
      ...(onOneFrame && takers.length > 1 ? [unbridged] : []),
      ...(runs.length > 2 ? [omitted] : []),
    ];
  });
}

function jointSlips(joints: Joint[]): Slip[] {
  return unique(joints.map(({ net }) => netName(net))).flatMap(name => {
    const named = (joint: Joint) => netName(joint.net) === name;
    const [one, ...twins] = joints.filter(named);
    if (!one) return [];
    const { net, runs } = one;
    const slip = (told: string, ...instead: Joint[]): Slip => ({
      about: net.id,
      told,
      redraw: all => [...all.filter(joint => !named(joint)), ...instead],
    });

    const through = slip(`${name}を，接続せずに通り抜けるものとしている。`);
    if (net.role === 'traveller') {
      return [
        slip(
          `${name}は 2 本で 1 組なのに，半分しか数えていない。`,
          ...twins.filter((_, at) => at % 2 === 0),
        ),
        slip(`${name}を 1 本多く数えている。0 端子どうしはつながない。`, one, one, ...twins),
        through,
      ];
    }
    if (runs.length === 2) return [through];
    const halves = [runs.slice(0, 2), runs.slice(runs.length > 3 ? 2 : 1)];
    const told = isSwitched(net)
      ? `${name}の接続を，行き先ごとに分けている。同じ記号の線は 1 か所でつなぐ。`
      : `${name}の接続を 2 か所に分けている。1 か所でまとめてつなげる。`;
    const split = slip(told, ...halves.map(half => ({ net, runs: half })));
    return [{ ...split, rare: !isSwitched(net) && runs.length < 4 }];
  });
}

function sleeveSlips(ask: BoxAsk, joints: Joint[]): Slip[] {
  const ladder: readonly string[] = ask === 'marks' ? CRIMP_MARKS : SLEEVE_SIZES;
  const what = ask === 'marks' ? '刻印' : 'スリーブ';
  const thin = ({ net, runs }: Joint): Joint => ({
    net,
    runs: runs.map(run => ({ ...run, size: '1.6mm' })),
  });
  const overlooked: Slip = {
    about: 'table',
    told: '電線の太さを見落とし，すべて 1.6 mm として選んでいる。',
    misjudge: joint => partFor(ask, thin(joint)),
  };
  const misread = joints.flatMap(joint => {
    const [wires, right = ''] = [jointWires(joint), partFor(ask, joint)];
    const { net, runs } = joint;
    // The table is misread at its edges, where one wire more or less changes the part.
    const nearby = [runs.slice(1), runs.slice(0, -1), [...runs, ...thin(joint).runs.slice(0, 1)]];
    return [-1, 1]
      .flatMap(step => ladder[ladder.indexOf(right) + step] ?? [])
      .flatMap((wrong): Slip[] => {
        const told = `の${what}を「${wrong}」としている（正しくは「${right}」）。`;
        const rare =
          wrong === '大' || !nearby.some(some => partFor(ask, { net, runs: some }) === wrong);
        const everywhere: Slip = {
          about: 'table',
          rare,
          told: `${wires} ${told}`,
          misjudge: one => (jointWires(one) === wires ? wrong : undefined),
        };
        const once: Slip = {
          about: 'table',
          rare: true,
          told: `${netName(net)}の ${wires} ${told}`,
          misjudge: one => (one.net === net && jointWires(one) === wires ? wrong : undefined),
        };
        // A row of 中 for pairs of the thinnest wire would tempt nobody.
        return wrong === '中' && partFor('marks', joint) === '○' ? [once] : [everywhere, once];
      });
  });
  return [overlooked, ...misread];
}

/** A pair of 3-ways put the other way round still works, but takes more conductors. */
function turnedSlips(wiring: Wiring, box: string): Slip[] {
  const loadSide = ({ nets }: Wiring, { id }: Net) =>
    nets.find(net => net.id === id)?.terminals[0]?.device;
  const returns = wiring.nets.filter(({ role }) => role === 'return');
  return wiringsOf(wiring.circuit).flatMap((rival): Slip[] => {
    const [turned, ...more] = returns.filter(net => loadSide(rival, net) !== loadSide(wiring, net));
    if (!turned || more.length) return [];
    const told = `3路スイッチ（${turned.letter}）の電源側と負荷側を逆にとり，電線が最少になっていない。`;
    return [{ about: turned.id, told, redraw: () => jointsIn(rival, box) }];
  });
}

/** The slips that this box invites, likeliest first. */
export function boxSlips({ ask, box }: BoxProblem, wiring: Wiring): Slip[] {
  const joints = jointsIn(wiring, box);
  const leaving = treeOf(wiring.circuit)
    .place(box)
    .children.flatMap(({ feed }) => feed ?? []);
  const [thickness, ...table] = ask === 'connectors' ? [] : sleeveSlips(ask, joints);
  const earth: Slip = {
    about: 'earth',
    rare: true,
    told: '図にない接地線の接続まで数えている。',
    redraw: all => [
      ...all,
      ...joints.slice(0, 1).map(({ net, runs }) => ({ net, runs: runs.slice(0, 2) })),
    ],
  };
  const overcounts = joints.map(({ net, runs }): Slip => ({
    about: net.id,
    rare: true,
    told: `${netName(net)}の接続点に集まる電線を，1 本多く数えている。`,
    redraw: adding(net, ...runs.slice(0, 1)),
  }));
  return [
    ...(thickness ? [thickness] : []),
    ...turnedSlips(wiring, box),
    ...leaving.flatMap(run => runSlips(wiring, box, run)),
    ...table,
    ...jointSlips(joints),
    ...(joints.some(({ net }) => net.role === 'earth') ? [] : [earth]),
    ...overcounts,
  ];
}
