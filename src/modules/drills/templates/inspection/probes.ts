import * as v from 'valibot';
import type { Option } from '../../../course';
import { probeChoice } from '../../../drawing/meters';
import { PROBE_SPACING_M, probeFaultOf } from '../../../electrical';
import type { ProbeLayout } from '../../../electrical';
import { defineTemplate } from '../../template';
import { pickedBy } from '../shared/pickedBy';
import { publishedPaper } from '../shared/sources';
import { probeFigure } from './figures';

const electrode = v.picklist(['E', 'P', 'C']);
const layout = v.object({
  order: v.tuple([electrode, electrode, electrode]),
  spacingM: v.optional(v.number(), PROBE_SPACING_M),
});

function reasonOf(one: ProbeLayout): string {
  const fault = probeFaultOf(one);
  if (!fault) return '電圧用の P が中央にあり，極どうしも十分に離れている。';
  if (fault === 'spacing') return '順序はよいが，極が近すぎて互いに影響し，正しい値にならない。';
  const middle = one.order[1] === 'E' ? '被測定接地極の E' : '電流用の C';
  return `${middle} が中央にある。中央に置くのは電圧用の P である。`;
}

function optionOf(one: ProbeLayout, drawn: boolean): Option {
  const words = `${one.order.join('，')} の順に，${one.spacingM} m おきに並べる`;
  const reason = reasonOf(one);
  return drawn
    ? { figure: { image: probeChoice(one), alt: words }, name: words, reason }
    : { text: `${words}。`, reason };
}

export const probeTemplate = defineTemplate({
  id: 'probe-layout',
  skill: 'earth-probe-layout',
  givens: v.object({ drawn: v.boolean(), layouts: v.array(layout) }),
  roll(random) {
    const around = (
      middle: 'E' | 'P' | 'C',
      spacingM = PROBE_SPACING_M,
    ): v.InferOutput<typeof layout> => {
      const [left = middle, right = middle] = random.shuffle(
        electrode.options.filter(one => one !== middle),
      );
      return { order: [left, middle, right], spacingM };
    };
    const layouts = [around('P'), around('E'), around('C'), around('P', random.pick([0.5, 1]))];
    return { drawn: random.chance(0.75), layouts: random.shuffle(layouts) };
  },
  ask: ({ drawn, layouts }) => ({
    stem: '埋設した接地極 E の接地抵抗を，接地抵抗計と2本の補助接地極で測る。三つの極の並べ方として，最も適切なものは。\nただし，P は電圧用，C は電流用の補助接地極で，三つの極は一直線上に置くものとする。',
    ...pickedBy(
      layouts,
      one => !probeFaultOf(one),
      one => optionOf(one, drawn),
    ).options,
    point: `E，P，C の順に，一直線に約 ${PROBE_SPACING_M} m ずつ離す。`,
    working: [
      '両端の E と C の間に，大地を通して測定用の電流を流す。',
      'どちらの極の影響も受けない中間に P を置き，E との間の電圧を測る。',
      'その電圧 ÷ 電流が，E の接地抵抗になる。P が E や C に近いと，この電圧を正しく測れない。',
    ],
    remember: '測る極 E は端，電圧の P は真ん中，電流の C は一番遠く。',
    explanationFigure: probeFigure(),
    source: publishedPaper('2022年上期，2023年上期'),
  }),
});
