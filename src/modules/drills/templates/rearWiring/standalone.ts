import * as v from 'valibot';
import { singleLine } from '../../../drawing/rear';
import { keysOf } from '../../../lists';
import { defineTemplate } from '../../template';
import { rearDraft, SETS, SKILL, variantGiven, VARIANTS } from './draft';
import { namesOf } from './wording';

const SET_IDS = keysOf(SETS);

export const fromSymbols = defineTemplate({
  id: 'rear-wiring-from-symbols',
  skill: SKILL,
  offPlan: true,
  givens: v.object({ set: v.picklist(SET_IDS), variant: variantGiven }),
  roll: random => ({ set: random.pick(SET_IDS), variant: random.int(1, VARIANTS) }),
  ask: ({ set, variant }) => ({
    ...rearDraft('図に示す', SETS[set], variant),
    figure: {
      image: singleLine(SETS[set]),
      alt: `電源からのジョイントボックスに，照明と，1 箇所に並んだ${namesOf(SETS[set])}がつながる配線図`,
    },
  }),
});
