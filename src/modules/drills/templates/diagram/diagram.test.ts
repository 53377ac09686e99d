import { plan as block } from '../../../../../content/plans/block';
import { plan as cottage } from '../../../../../content/plans/cottage';
import { plan as house } from '../../../../../content/plans/house';
import { plan as shop } from '../../../../../content/plans/shop';
import { plan as works } from '../../../../../content/plans/works';
import { questionFaults } from '../../../../../scripts/content/checks/question';
import { Faults } from '../../../../../scripts/content/faults';
import { loadGallery } from '../../../../../scripts/content/load/gallery';
import { createRandom } from '../../../random';
import { compose } from '../../draft';
import { diagramTemplates } from '.';

const { item } = loadGallery(new Faults());
const plans = Object.fromEntries(
  [house, works, block, shop, cottage].map(plan => [plan.id, { ...plan, callouts: [] }]),
);
const templateOf = id => diagramTemplates.find(template => template.id === id);

function ask(id, spot) {
  const [plan, target, asks] = spot.split(' ');
  return templateOf(id).withGivens({ target, asks }, { plan: plans[plan], item });
}

test.each([
  ['plan-insulation-limit-megohms', 'house n.line', '0.1'],
  ['plan-insulation-limit-megohms', 'block p.line', '0.1'],
  ['plan-insulation-limit-megohms', 'works l.line', '0.2'],
  ['plan-insulation-limit-pair', 'works j.line', '100 V，0.1 MΩ'],
  ['plan-earthing-ohms', 'house L1.earth', '500'],
  ['plan-earthing-ohms', 'house airOutlet', '500'],
  ['plan-earthing-ohms', 'works P2.earth', '100'],
  ['plan-earthing-ohms', 'block P2.earth', '500'],
  ['plan-earthing-class', 'works P1.earth', 'D種接地工事，100 Ω'],
  ['plan-earthing-wire', 'shop chiller.earth', '1.6 mm，100 Ω'],
  ['plan-earthing-wire', 'shop drainPump.earth', '1.6 mm，500 Ω'],
  ['plan-branch-breaker-rating', 'house h.breaker', '20'],
  ['plan-branch-breaker-elements', 'house n.breaker barred', '2極1素子の配線用遮断器'],
  ['plan-branch-breaker-elements', 'block n.breaker pair', '2極2素子，20 A'],
  ['plan-bell-circuit-wire', 'house chime>bellPush both', '60 V，0.8 mm'],
  ['plan-entrance-switch-limits', 'house garageBreaker pair', '20 A，15 m'],
  ['plan-permitted-wire-buried', 'works yard1>yard2 code', 'CV'],
  ['plan-permitted-wire-buried', 'works yard1>yard2 barred', 'IV'],
  ['plan-service-height-drop', 'house drop eased', '2.5'],
  ['plan-service-height-drop', 'house drop road-eased', '3'],
  ['plan-service-height-drop', 'house drop usual', '4'],
  ['plan-service-height-drop', 'house drop road', '5'],
  ['plan-service-method-wall', 'house drop>meter barred', '金属管工事（ねじなし電線管）'],
  ['symbol-breaker-meaning', 'house L1.main', '過電流も地絡電流も遮断する。'],
  ['symbol-breaker-meaning', 'works pressSwitch protection', '過電流だけを遮断する。'],
  ['symbol-breaker-meaning', 'works pressSwitch number', 'ヒューズの定格電流'],
  ['symbol-luminaire-blank', 'shop pole1 suffix', 'N'],
  ['symbol-receptacle-reading', 'works airOutlet rating', '15 A，250 V'],
  ['symbol-receptacle-blank', 'shop mixer T', 'T'],
  ['symbol-cable-size', 'works m>pressSwitch', '断面積 5.5 mm² の 3 心ケーブル'],
  ['symbol-conduit-size', 'house garageBreaker>l1', '外径が約 19 mm のねじなし電線管'],
  ['symbol-conduit-size', 'works r>tankHeater', '内径が約 22 mm の硬質ポリ塩化ビニル電線管'],
])('%s at %s is %s', (id, spot, key) => {
  expect(ask(id, spot).key.text).toBe(key);
});

test.each([
  ['a metal board round its own leakage main', 'plan-earthing-ohms', 'works L1.earth'],
  ['the earth of a neon transformer', 'plan-earthing-ohms', 'shop neon.earth'],
  ['a rating that a 20 A receptacle leaves open', 'plan-branch-breaker-rating', 'house n.breaker'],
  ['the elements of a 100 V breaker', 'plan-branch-breaker-elements', 'house a.breaker'],
  ['the insulation of control wiring', 'plan-insulation-limit-megohms', 'block ※1.line'],
  ['a board that the legend names', 'symbol-box-name', 'works L1'],
  ['a blank in a row of like breakers', 'symbol-breaker-blank', 'cottage g.breaker'],
  ['a blank beside a like box', 'symbol-box-blank', 'cottage c1'],
  ['a cable whose code is not printed', 'symbol-cable-name', 'works yard1>yard2'],
])('%s is not asked', (_, id, spot) => {
  expect(() => ask(id, spot)).toThrow('cannot fairly ask');
});

test.each([
  ['symbol-receptacle-blank', 'shop gardenOutlet LK', ['E', 'ET', 'EET', 'WP']],
  ['symbol-receptacle-blank', 'shop iceMaker ET', ['EET']],
  ['symbol-switch-name', 'house upperWcSw.3', [item('sym_switch').name]],
])('%s at %s offers nothing else that holds there', (id, spot, alsoTrue) => {
  expect(ask(id, spot).wrong.filter(({ text }) => alsoTrue.includes(text))).toEqual([]);
});

test('a symbol whose suffix the sheet blanks is not asked by name', () => {
  const named = () =>
    templateOf('symbol-appliance-name').withGivens({}, { plan: house, callout: 10, item });
  expect(named).toThrow('cannot fairly ask');
});

test('a label blanked between two breakers is tied to its circuit', () => {
  expect(ask('plan-branch-breaker-elements', 'shop q.breaker pair').stem).toContain('回路 q の');
});

test('the working says in which room to look', () => {
  expect(ask('symbol-luminaire-name', 'house tatami').working[0]).toContain('1階平面図の和室');
});

test.each(Object.keys(plans))('every template rolls sound questions on %s', id => {
  const random = createRandom(31);
  const faults = diagramTemplates.flatMap(template =>
    [0, 1, 2, 3].flatMap(position => {
      const draft = template.fresh(random, { plan: plans[id], callout: 5, item });
      return draft ? questionFaults(compose(draft, { id: '', topic: 'diagram' }, position)) : [];
    }),
  );
  expect(faults).toEqual([]);
});
