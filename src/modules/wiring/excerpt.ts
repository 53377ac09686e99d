import { unique } from '../lists';
import { answerTo } from './answer';
import { isSwitch } from './chains';
import { deviceName, kindName } from './names';
import { holdsSupplyOnly } from './solve';
import { placesFrom, runBetween, treeOf } from './tree';
import type { Place } from './tree';
import type { Device, Problem, Run } from './types';

/**
 * The same problem on no more of its circuit than it needs. The circuit is cut wherever a run holds
 * only the supply, and a branch of like lamps or receptacles becomes one device.
 */
export function excerptOf(problem: Problem): Problem {
  const { wiring } = answerTo(problem);
  const { circuit } = wiring;
  const tree = treeOf(circuit);
  const askedRun = 'run' in problem ? runBetween(circuit, problem.run) : undefined;
  const isAsked = ({ id, feed }: Place) =>
    'box' in problem ? id === problem.box : feed === askedRun;
  const leadsToAsked = (place: Place) => placesFrom(place).some(isAsked);
  const mayCut = (run: Run) => run !== askedRun && holdsSupplyOnly(wiring, run);

  /** One device that stands for all those from `place` on, if one can. */
  function standIn(place: Place, feed: Run): Device | undefined {
    if (!place.children.length || place.children.some(leadsToAsked)) return undefined;
    if ('box' in problem && isAsked(place)) return undefined;
    const ids = placesFrom(place).map(({ id }) => id);
    const beyond = circuit.devices.filter(({ at }) => ids.includes(at));
    const [one] = beyond;
    const common = { at: place.id, ...(beyond.some(d => d.earthWire) && { earthWire: true }) };
    if (one && !isSwitch(one) && unique(beyond.map(deviceName)).length === 1) {
      const times = beyond.length > 1 && one.type !== 'onwardFeed' ? `×${beyond.length}` : '';
      return { ...one, ...common, name: `${kindName(one)}${times}` };
    }
    return one && mayCut(feed) ? { ...common, type: 'onwardFeed' } : undefined;
  }

  const kept = { boxes: [] as string[], runs: [] as Run[], devices: [] as Device[] };
  function keep(place: Place, from: string) {
    const { id, feed } = place;
    if (!feed) return;
    kept.runs.push({ ...feed, from, to: id });
    const device = standIn(place, feed);
    kept.devices.push(...(device ? [device] : circuit.devices.filter(({ at }) => at === id)));
    if (device) return;
    kept.boxes.push(...circuit.boxes.filter(box => box === id));
    place.children.forEach(child => keep(child, id));
  }

  const start = placesFrom(tree.root)
    .filter(place => place.feed && mayCut(place.feed) && leadsToAsked(place))
    .at(-1);
  if (!start) kept.devices.push(...circuit.devices.filter(({ at }) => at === circuit.source));
  (start ? [start] : tree.root.children).forEach(place => keep(place, circuit.source));

  const positions = Object.entries(circuit.positions ?? {}).filter(([id]) =>
    kept.runs.some(({ to }) => to === id),
  );
  return { ...problem, circuit: { ...circuit, ...kept, positions: Object.fromEntries(positions) } };
}
