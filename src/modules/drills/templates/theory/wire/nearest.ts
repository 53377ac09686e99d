import * as v from 'valibot';
import { BY_HAND } from '../../../../electrical/theory';
import { roundTo } from '../../../../text';
import { defineTemplate } from '../../../template';
import { positive } from '../../shared/givens';
import { comesTo, say } from '../../shared/wording';
import { formulaChoices } from '../choices';
import type { Formula } from '../choices';
import { until } from '../givens';
import { measure, sizeDigits, solveWire, WIRE_LAW, wireText } from './sizes';
import type { SizedWire } from './sizes';

const sizedWire = v.object({ by: measure, size: positive, length: positive });

const DIAMETERS = [1.6, 2, 2.6, 3.2];
/** The stranded size that stands in for each diameter, in the same order. */
const AREAS = [2, 3.5, 5.5, 8];

/** The key is within the first factor of the given wire's resistance, all others beyond the second. */
const [NEAR, FAR] = [1.15, 1.45];

function factorBetween(one: SizedWire, other: SizedWire): number {
  const ratio = solveWire(one)('ohms') / solveWire(other)('ohms');
  return Math.max(ratio, 1 / ratio);
}

const areaOf = (wire: SizedWire) => roundTo(solveWire(wire)('areaMm2'), 1);

const lengthPerArea = (wire: SizedWire) =>
  say`{${wire.length}}/{${areaOf(wire)}} ${comesTo(wire.length / areaOf(wire))}`;

export const nearestWire = defineTemplate({
  id: 'wire-nearest',
  skill: 'wire-resistance-ratio',
  givens: v.object({ diameter: positive, length: positive, among: v.array(sizedWire) }),
  roll(random) {
    const [diameter, length] = [random.pick(DIAMETERS), random.pick([20, 40, 60, 80])];
    const given: SizedWire = { by: 'diameter', size: diameter, length };
    const twins = AREAS.flatMap(size =>
      [0.25, 0.5, 1, 1, 1.5, 4].map((times): SizedWire => ({
        by: 'area',
        size,
        length: length * times,
      })),
    );
    const twin = random.pick(twins.filter(wire => factorBetween(wire, given) < NEAR));
    const unlike = (by: SizedWire['by'], size: number) =>
      until(
        () => ({ by, size, length: length * random.pick([0.5, 1, 1, 2]) }),
        wire => factorBetween(wire, given) > FAR,
      ) ?? [];
    const others = [
      ...random.sample(DIAMETERS, 2).flatMap(size => unlike('diameter', size)),
      ...random.sample(AREAS, 2).flatMap(size => unlike('area', size)),
    ];
    return { diameter, length, among: [twin, ...random.shuffle(others)] };
  },
  ask({ diameter, length, among }) {
    const given: SizedWire = { by: 'diameter', size: diameter, length };
    const key = among.find(wire => factorBetween(wire, given) < NEAR);
    if (!key) throw new Error('No wire has nearly the same resistance');
    const choice = (wire: SizedWire): Formula => {
      const larger = solveWire(wire)('ohms') > solveWire(given)('ohms');
      const area = wire.by === 'diameter' ? say`断面積は約 ${areaOf(wire)} mm²。` : '';
      const verdict = wire === key ? '最も近い' : `抵抗が${larger ? '大き' : '小さ'}すぎる`;
      return [wireText(wire), `${area}長さ÷断面積は ${lengthPerArea(wire)} で，${verdict}。`];
    };
    return {
      stem: `次の銅線のうち，電気抵抗が${wireText(given)} の銅線に最も近いものは。\nただし，材質及び温度はすべて同じとする。`,
      ...formulaChoices(
        choice(key),
        among.filter(wire => factorBetween(wire, given) > FAR).map(choice),
      ),
      point: '太さを断面積にそろえて，長さ÷断面積を比べる。',
      working: [
        say`もとの銅線の断面積：{${BY_HAND.pi}×${sizeDigits('diameter', diameter)}²}/{4} ≒ ${areaOf(given)} mm²`,
        `その長さ÷断面積：${lengthPerArea(given)}`,
        `${wireText(key)} なら ${lengthPerArea(key)} で，最も近い。`,
      ],
      ...WIRE_LAW,
      remember: `直径 ${DIAMETERS.map(one => sizeDigits('diameter', one)).join('，')} mm は，順に断面積 ${AREAS.join('，')} mm² とほぼ同じ太さ。`,
    };
  },
});
