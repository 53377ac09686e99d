import { deviceOf, isA, supplyAt, wiringAt } from '../../src/modules/plan';
import type { Plan } from '../../src/modules/plan';
import { answerTo, conductorsIn, jointsIn, partsFor, runBetween } from '../../src/modules/wiring';
import type { BoxAsk } from '../../src/modules/wiring';

/** For the tests: a run's conductors or a box's parts, where the plan settles them. */
export function answerAt(plan: Plan, target: string, ask: BoxAsk = 'marks') {
  const place = wiringAt(plan, target);
  if (!place) return undefined;
  const { wiring, settled } = answerTo(
    'box' in place ? { ...place, ask } : { ...place, ask: 'conductors' },
  );
  if (!settled) return undefined;
  return 'box' in place
    ? partsFor(ask, jointsIn(wiring, place.box))
    : conductorsIn(wiring, runBetween(wiring.circuit, place.run)).length;
}

/** For the tests: three-phase machines with no earth drawn. A capacitor shares its motor's. */
export const unearthedMachines = (plan: Plan) =>
  plan.devices.filter(device => {
    const { line, supply } = supplyAt(plan, device.id);
    const onward = plan.runs.filter(({ from }) => from === device.id);
    return (
      isA(device, 'machine') &&
      device.kind !== 'capacitor' &&
      line === 'power' &&
      supply === '3p200' &&
      !onward.some(({ to }) => isA(deviceOf(plan, to), 'earth'))
    );
  });
