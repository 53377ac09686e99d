import * as v from 'valibot';
import { isReadable, planView } from '../../../drawing/plan';
import type { Mounted } from '../../../drawing/rear';
import { suffixesOf } from '../../../drawing/symbols';
import { calloutOf, devicesAt, supplyAt, targetsOf } from '../../../plan';
import type { Device, Plan } from '../../../plan';
import { circled } from '../../../text';
import { defineTemplate } from '../../template';
import { rearDraft, SETS, SKILL, variantGiven, VARIANTS } from './draft';

function mountedAs(device: Device, gang: Device[]): Mounted | undefined {
  const { kind, group, lit = 'whenOn' } = device;
  if (kind === 'pilot_lamp') {
    const ofOwnSwitch = gang.every(one => one.group === group);
    return lit === 'always' || ofOwnSwitch ? lit : undefined;
  }
  if (kind === 'receptacle' && !group && !suffixesOf(device).length) return kind;
  return group && (kind === 'switch' || kind === 'switch_locator_lamp') ? 'switch' : undefined;
}

/** The set in a mounting box, unless more wires than its own would be seen behind it. */
function setAt(plan: Plan, gang: string): Mounted[] | undefined {
  const devices = devicesAt(plan, gang);
  const feedsOnward = plan.runs.some(run => devices.some(({ id }) => id === run.from));
  if (feedsOnward || supplyAt(plan, gang).supply !== '1p100') return undefined;
  const tally = (set: (Mounted | undefined)[]) => [...set].sort().join();
  const mounted = devices.map(device => mountedAs(device, devices));
  return Object.values(SETS).find(set => tally(set) === tally(mounted));
}

/** Asks about a mounting box of the plan: `target`, or else what the printed callout marks. */
export const onPlan = defineTemplate({
  id: SKILL,
  skill: SKILL,
  givens: v.object({ target: v.optional(v.string()), variant: variantGiven }),
  roll(random, { plan, callout }) {
    if (!plan) return undefined;
    const gang = random
      .shuffle(targetsOf(plan).filter(({ type }) => type === 'gang'))
      .find(
        ({ id }) => setAt(plan, id) && isReadable(plan, { target: id, callout, scope: 'near' }),
      );
    return gang && { target: gang.id, variant: random.int(1, VARIANTS) };
  },
  ask(givens, { plan, callout = 1 }) {
    const target = givens.target ?? (plan && calloutOf(plan, callout)?.target);
    const devices = plan && target && setAt(plan, target);
    if (!devices) throw new Error(`${SKILL} needs a gang at the end of a run, with a usual set`);
    return {
      ...rearDraft(`${circled(callout)}で示す`, devices, givens.variant),
      plan: planView(plan, { target, callout, scope: 'near' }),
    };
  },
});
