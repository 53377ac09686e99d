import * as v from 'valibot';
import type { Item } from '../course';
import type { Plan } from '../plan';
import type { Random } from '../random';
import type { Draft } from './draft';

/** What a question may draw on besides its givens. */
export interface Setting {
  /** A picture or symbol by id. Throws on an unknown one. */
  item(id: string): Item;
  /** The plan that a diagram question is asked on, and its callout's number (1 is ①). */
  plan?: Plan;
  callout?: number;
  /** Only a question on that plan is wanted. */
  planOnly?: boolean;
}

interface Definition<Givens> {
  id: string;
  skill: string;
  /** A diagram question with a figure of its own, which is not drawn when `planOnly`. */
  offPlan?: boolean;
  givens: v.GenericSchema<unknown, Givens>;
  /** Fresh givens for a drill; undefined when this throw, or this plan, offers none. */
  roll(random: Random, setting: Setting): NoInfer<Givens> | undefined;
  ask(givens: NoInfer<Givens>, setting: Setting): Draft;
}

/** One kind of problem. An exam hands it fixed givens; a drill has it roll its own. */
export interface Template {
  id: string;
  skill: string;
  withGivens(givens: unknown, setting: Setting): Draft;
  fresh(random: Random, setting: Setting): Draft | undefined;
}

export function defineTemplate<Givens>(definition: Definition<Givens>): Template {
  const { id, skill, offPlan, givens: shape, roll, ask } = definition;
  const withGivens = (givens: unknown, setting: Setting) => ask(v.parse(shape, givens), setting);
  return {
    id,
    skill,
    withGivens,
    fresh(random, setting) {
      const givens = roll(random, setting);
      if (givens === undefined || (offPlan && setting.planOnly)) return undefined;
      return withGivens(givens, setting);
    },
  };
}

export function itemFinder(items: readonly Item[]): Setting['item'] {
  const byId = new Map(items.map(item => [item.id, item]));
  return id => {
    const item = byId.get(id);
    if (!item) throw new Error(`There is no picture or symbol called ${id}`);
    return item;
  };
}
