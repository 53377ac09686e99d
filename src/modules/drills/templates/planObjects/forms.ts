import * as v from 'valibot';
import { isReadable, planView } from '../../../drawing/plan';
import { unique } from '../../../lists';
import { calloutOf, perPlan, targetOf, targetsOf } from '../../../plan';
import type { Plan, Target } from '../../../plan';
import type { Random } from '../../../random';
import { circled } from '../../../text';
import { defineTemplate } from '../../template';
import type { Setting } from '../../template';
import { CHOICE_COUNT, draftOf, rollChoices } from './sorting';
import type { Sorting } from './sorting';

/** What can be asked, by the name that `about` gives it. The first is the default. */
export type Sortings = Record<string, Sorting>;

const asking = v.object({
  about: v.optional(v.string()),
  choices: v.pipe(v.array(v.string()), v.length(CHOICE_COUNT)),
});
type Asking = v.InferOutput<typeof asking>;

function rollAsking(sortings: Sortings, random: Random, setting: Setting): Asking | undefined {
  for (const [about, sorting] of random.shuffle(Object.entries(sortings))) {
    const choices = rollChoices(sorting, random, setting);
    if (choices) return { about, choices };
  }
  return undefined;
}

function ask(sortings: Sortings, { about, choices }: Asking) {
  const sorting = about ? sortings[about] : Object.values(sortings)[0];
  if (!sorting) throw new Error(`about: choose from ${Object.keys(sortings).join(', ')}`);
  return draftOf(sorting, choices);
}

/** A template's id is its skill's, unless given. */
interface Named {
  skill: string;
  id?: string;
}

export interface Spot extends Pick<Setting, 'item'> {
  plan: Plan;
  target: Target;
  /** The callout's circled number. */
  mark: string;
}

interface AtCallout<Kind> extends Named {
  /** Undefined for a target that cannot be asked. A drill asks every kind equally often. */
  kindOf(plan: Plan, target: Target): Kind | undefined;
  sortings(kind: Kind, spot: Spot): Sortings;
}

/** Asks about `target`, or else whatever the printed callout marks. */
export function atCallout<Kind extends string>(rule: AtCallout<Kind>) {
  const { skill, id = skill, kindOf } = rule;
  const askable = perPlan(plan =>
    targetsOf(plan)
      .map(target => ({ target: target.id, kind: kindOf(plan, target) }))
      .filter(({ kind }) => kind),
  );

  function sortingsAt(plan: Plan, targetId: string, { item, callout = 1 }: Setting) {
    const target = targetOf(plan, targetId);
    const kind = kindOf(plan, target);
    if (!kind) throw new Error(`${targetId} does not suit ${id}`);
    return rule.sortings(kind, { plan, target, item, mark: circled(callout) });
  }

  return defineTemplate({
    id,
    skill,
    givens: v.object({ target: v.optional(v.string()), ...asking.entries }),
    roll(random, setting) {
      const { plan, callout } = setting;
      if (!plan) return undefined;
      const shuffled = random.shuffle(askable(plan));
      for (const kind of random.shuffle(unique(shuffled.map(one => one.kind)))) {
        const target = shuffled
          .filter(one => one.kind === kind)
          .find(one => isReadable(plan, { target: one.target, callout, scope: 'near' }))?.target;
        const rolled = target && rollAsking(sortingsAt(plan, target, setting), random, setting);
        if (rolled) return { target, ...rolled };
      }
      return undefined;
    },
    ask(givens, setting) {
      const { plan, callout } = setting;
      const target = givens.target ?? (plan && calloutOf(plan, callout)?.target);
      if (!plan || !target) throw new Error(`${id} needs a plan and a target on it`);
      return {
        ...ask(sortingsAt(plan, target, setting), givens),
        plan: planView(plan, { target, callout, scope: 'near' }),
      };
    },
  });
}

/** Asks with no callout. */
export const unmarked = ({ skill, id = skill }: Named, sortings: (setting: Setting) => Sortings) =>
  defineTemplate({
    id,
    skill,
    givens: asking,
    roll: (random, setting) => rollAsking(sortings(setting), random, setting),
    ask: (givens, setting) => ask(sortings(setting), givens),
  });

/** Asks about the whole sheet. */
export const survey = (named: Named, sort: (plan: Plan, item: Setting['item']) => Sorting) =>
  unmarked(named, ({ plan, item }): Sortings => {
    if (!plan) return {};
    const sorting = sort(plan, item);
    const view = planView(plan, { scope: 'sheet' });
    return { sheet: { ...sorting, teach: key => ({ ...sorting.teach(key), plan: view }) } };
  });
