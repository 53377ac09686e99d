import * as v from 'valibot';
import { isReadable, planView } from '../../../drawing/plan';
import { unique } from '../../../lists';
import { perObject } from '../../../memo';
import { calloutOf, perPlan, targetOf, targetsOf } from '../../../plan';
import type { Blank, Plan, Target } from '../../../plan';
import { createRandom } from '../../../random';
import type { Random } from '../../../random';
import { circled } from '../../../text';
import type { Draft } from '../../draft';
import { defineTemplate } from '../../template';
import type { Setting } from '../../template';

export interface Spot extends Pick<Setting, 'item'> {
  plan: Plan;
  target: Target;
}

/** Shuffles in a drill. In an exam it keeps a list as written, likeliest mistake first. */
export type Mix = Random['shuffle'];

/** The part of a draft that differs between the forms of one rule. */
export type Posed = Pick<Draft, 'stem' | 'key' | 'wrong' | 'working'>;

/** One fair question about a target. */
export interface Asking {
  /** What an exam file calls it. */
  asks: string;
  /** A drill is as likely to ask about a rare thing as about one that fills the sheet. */
  about?: string;
  blank?: Blank;
  /** Its stem follows 「①で示す」. */
  pose(mix: Mix): Draft;
}

/** Nothing, where the sheet would leave the key in doubt or give it away. */
export type Reader = (spot: Spot) => Asking[];

const SEEDS = 1_000_000;

const givensShape = v.object({
  target: v.optional(v.string()),
  asks: v.optional(v.string()),
  seed: v.optional(v.number()),
});

/** The arrow then points at the dashed square, beside the thing that is asked about. */
function hiddenLabelNote(stem: string, { type }: Target) {
  const owner = type === 'run' ? '配線' : '遮断器';
  return `${stem.includes('ただし') ? 'なお' : '\nただし'}，この${owner}の傍記は，破線の四角で伏せてある。`;
}

/** Asks about `target`, or else about whatever the printed callout marks. */
export function planTemplate(skill: string, form: string, ...readers: Reader[]) {
  const id = `${skill}-${form}`;
  const askingsAt = (spot: Spot) => readers.flatMap(read => read(spot));
  const offersWith = perObject((item: Spot['item']) =>
    perPlan(plan =>
      targetsOf(plan).flatMap(target =>
        askingsAt({ plan, target, item }).map(({ asks, about, blank }) => ({
          target: target.id,
          asks,
          blank,
          sort: [asks, about].join(),
        })),
      ),
    ),
  );
  return defineTemplate({
    id,
    skill,
    givens: givensShape,
    roll(random, { plan, callout, item }) {
      if (!plan) return undefined;
      const offers = offersWith(item)(plan);
      const offer = random
        .shuffle(unique(offers.map(({ sort }) => sort)))
        .flatMap(sort => random.shuffle(offers.filter(one => one.sort === sort)))
        .find(({ target, blank }) => isReadable(plan, { target, blank, callout, scope: 'near' }));
      return offer && { target: offer.target, asks: offer.asks, seed: random.int(1, SEEDS) };
    },
    ask({ asks, seed, ...givens }, { plan, callout = 1, item }) {
      const printed = plan && calloutOf(plan, callout);
      const target = givens.target ?? printed?.target;
      if (!plan || !target) throw new Error(`${id} needs a plan and a target on it`);
      const spot = { plan, target: targetOf(plan, target), item };
      const asking = askingsAt(spot).find(
        one => one.asks === (asks ?? one.asks) && (!printed || printed.blank === one.blank),
      );
      if (!asking) throw new Error(`${id} cannot fairly ask ${asks ?? 'anything'} of ${target}`);
      const draft = asking.pose(seed ? createRandom(seed).shuffle : values => [...values]);
      return {
        ...draft,
        stem: `${circled(callout)}で示す${draft.stem}${asking.blank === 'label' ? hiddenLabelNote(draft.stem, spot.target) : ''}`,
        plan: planView(plan, { target, callout, blank: asking.blank, scope: 'near' }),
      };
    },
  });
}
