import type { WiringMethod } from '../electrical';
import { unique } from '../lists';
import { perPlan } from './memo';
import { picturesOf } from './pictures';
import { isLaid, methodOf } from './runs';
import { symbolsOf } from './symbols';
import { targetsOf } from './targets';
import type { Target } from './targets';
import type { Device, Plan } from './types';

/** What a candidate could fairly take a device for, though it is not quite that. */
const nearPictures = ({ kind, outlet }: Device) =>
  [
    kind === 'switch_wide' && 'pic_switch_single_pole',
    kind === 'dimmer_wide' && 'pic_dimmer',
    kind === 'isolator' && ['pic_knife_switch', 'pic_box_switch', 'pic_magnetic_starter'],
    kind === 'magnetic_starter' && ['pic_thermal_relay', 'pic_magnetic_contactor'],
    outlet?.lock === 'LK' && 'pic_receptacle_locking',
    outlet?.lock === 'T' && 'pic_receptacle_twist',
  ].flatMap(ids => ids || []);

function surePictures(plan: Plan, target: Target): string[] {
  const pictures = picturesOf(plan, target.id);
  if (target.type !== 'run') return pictures.slice(0, 1);
  return target.run.omit ? [] : pictures;
}

/** What a plan uses. Only a picture in neither `pictures` nor `doubtful` is surely unused. */
export const inventoryOf = perPlan(plan => {
  const targets = targetsOf(plan).filter(({ type }) => type !== 'gang');
  const runs = plan.runs.filter(isLaid);
  const pictures = unique(targets.flatMap(target => surePictures(plan, target)));
  const possible = [
    ...targets.flatMap(({ id }) => picturesOf(plan, id)),
    ...plan.devices.flatMap(nearPictures),
  ];
  const ducts = plan.devices.filter(({ kind }) => kind === 'lighting_duct');
  return {
    symbols: unique(targets.flatMap(({ id }) => symbolsOf(plan, id))),
    pictures,
    doubtful: unique(possible).filter(id => !pictures.includes(id)),
    methods: unique([...runs.map(methodOf), ...ducts.map((): WiringMethod => 'lightingDuct')]),
    wires: unique(runs.map(run => run.wire)),
    conduits: unique(runs.flatMap(run => run.conduit?.type ?? [])),
  };
});
