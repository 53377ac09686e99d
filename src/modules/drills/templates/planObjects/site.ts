import { unique } from '../../../lists';
import {
  CONDUIT_TYPES,
  deviceOf,
  isA,
  isLaid,
  labelOf,
  methodOf,
  perPlan,
  supplyAt,
  targetsOf,
} from '../../../plan';
import type { ConduitType, Plan, Run, Target } from '../../../plan';
import type { Job } from './jobs';
import { usedBy } from './works';
import type { Gear, Use, Work } from './works';

const CONDUIT_WORKS: Partial<Record<ConduitType, Work>> = {
  E: 'threadless',
  thin: 'threaded',
  thick: 'threaded',
  F2: 'flexible',
  VE: 've',
  HIVE: 've',
  PF: 'pf',
  FEP: 'fep',
};

function workOf(run: Run): Work | undefined {
  if (run.conduit) return CONDUIT_WORKS[run.conduit.type];
  if (run.trough) return 'trough';
  return methodOf(run) === 'cable' ? 'cable' : undefined;
}

/** Of the runs with no conduit in their label, only VVF in a timber ceiling has sure tools. */
function isPlain(plan: Plan, run: Run): boolean {
  if (run.conduit || run.trough) return !!labelOf(plan, run).conduit;
  const inTimber = plan.building.structure === 'wood' && run.laid === 'ceiling';
  return inTimber && run.wire === 'VVF' && supplyAt(plan, run.id).line === 'power';
}

export const isEarth = (target: Target) =>
  (target.type === 'device' && target.device.kind === 'earth') ||
  (target.type === 'apparatus' && target.kind === 'earth');

/** The work that the sheet plainly shows at a target. */
export function workAt(plan: Plan, target: Target): Work | undefined {
  if (target.type === 'run') return isPlain(plan, target.run) ? workOf(target.run) : undefined;
  if (target.type === 'device' && isA(target.device, 'service')) return 'service';
  return isEarth(target) ? 'earth' : undefined;
}

/** The work of every run, printed or not. */
export const worksOn = perPlan(plan =>
  unique(plan.runs.filter(isLaid).flatMap(run => workOf(run) ?? [])),
);

/** Thinner pipe is bent on site. */
const LEAST_NORMAL_BEND = 25;

function isCalledFor(job: Job, plan: Plan, run: Run): boolean {
  const { laid, via, conduit, from, to } = run;
  const conditions: Partial<Record<Job, boolean>> = {
    fix: laid === 'exposed' || !conduit,
    clamp: laid === 'exposed' && plan.building.structure === 'steel',
    turn: via.length > 0 && (conduit?.size ?? 0) >= LEAST_NORMAL_BEND,
    toBox: laid !== 'buried' || [from, to].some(id => isA(deviceOf(plan, id), 'box')),
  };
  return conditions[job] ?? true;
}

/** The pictured parts are not those of 厚鋼 or HIVE conduit. */
const isAsPictured = ({ conduit }: Run) => !conduit || !!CONDUIT_TYPES[conduit.type].picture;

export function usedAt(plan: Plan, target: Target, gear: Gear): Use[] {
  const work = workAt(plan, target);
  const uses = work ? usedBy(work, gear) : [];
  if (target.type !== 'run') return uses;
  const { run } = target;
  if (gear === 'parts' && !isAsPictured(run)) return [];
  return uses.filter(({ job }) => isCalledFor(job, plan, run));
}

interface Sighting extends Use {
  work: Work;
  run: Run;
}

const sightings = (gear: Gear) =>
  perPlan(plan => {
    const firstSeen = new Map<string, Sighting>();
    for (const target of targetsOf(plan)) {
      const work = workAt(plan, target);
      if (!work || target.type !== 'run' || !isAsPictured(target.run)) continue;
      for (const use of usedAt(plan, target, gear)) {
        const key = `${work} ${use.picture}`;
        if (!firstSeen.has(key)) firstSeen.set(key, { ...use, work, run: target.run });
      }
    }
    return [...firstSeen.values()];
  });

/** Each tool or part that a work of the plan uses, with the first run that shows it. */
export const USED_ON = { tools: sightings('tools'), parts: sightings('parts') };
