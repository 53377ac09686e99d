import { viewOf } from '../../src/modules/drawing';
import { drawPlan, isReadable, marksOf, planView } from '../../src/modules/drawing/plan';
import { deviceOf, devicesOn, targetsOf } from '../../src/modules/plan';
import { plan as house } from './house';

const practice = JSON.parse(JSON.stringify({ ...house, examNo: undefined, callouts: [] }));

const shows = ({ x, y, width, height }, [px, py], margin = 10) =>
  px - margin >= x && px + margin <= x + width && py - margin >= y && py + margin <= y + height;

it('draws the same sheet after a trip through JSON', () => {
  expect(drawPlan(JSON.parse(JSON.stringify(house)))).toBe(drawPlan(house));
});

it.each(house.callouts)('crops close round the printed callout $number', ({ number, at, tip }) => {
  const { focus, overlay } = planView(house, { callout: number, scope: 'near' });
  expect(overlay).toBeUndefined();
  expect([focus.width, focus.height]).toEqual([304, 228]);
  expect([shows(focus, at, 13), shows(focus, tip)]).toEqual([true, true]);
});

it('holds a whole circuit when asked to', () => {
  const { focus } = planView(house, { callout: 13, scope: 'circuit' });
  expect(devicesOn(house, 'f').filter(({ at }) => !shows(focus, at))).toEqual([]);
});

it('shows the main breaker with the earth of its board', () => {
  const { focus } = planView(practice, { target: 'L1.earth', scope: 'near' });
  const main = marksOf(practice).find(({ owner }) => owner === 'L1.main').box;
  expect(shows(focus, [main.x, main.y], 0)).toBe(true);
});

it('shows the voltage of the supply with the earth of its board', () => {
  const { focus } = planView(practice, { target: 'L1.earth', scope: 'near' });
  const words = marksOf(practice).filter(({ owner }) => owner === 'the supply of L1');
  expect(words.map(({ box }) => shows(focus, [box.x, box.y], 0))).toEqual([true, true]);
});

it('shows the whole sheet for a survey', () => {
  expect(planView(house, { callout: 19, scope: 'sheet' })).toEqual({
    sheet: 'house',
    focus: { x: 0, y: 0, width: house.width, height: house.height },
  });
});

it('overlays a callout that the sheet does not print', () => {
  const { focus, overlay } = planView(practice, { target: 'washer', callout: 12, scope: 'near' });
  expect(viewOf(overlay)).toEqual(focus);
  expect(overlay).toContain('>12<');
  expect(overlay).not.toContain('dasharray');
  expect(shows(focus, deviceOf(practice, 'washer').at)).toBe(true);
});

it('blanks a part with a dashed square, if the target has that part', () => {
  const view = (target, blank) => planView(practice, { target, blank, callout: 1, scope: 'near' });
  expect(view('washer', 'suffix').overlay).toContain('dasharray');
  expect(() => view('storeSw', 'suffix')).toThrow('no suffix');
});

it('finds room for a callout on nearly every target', () => {
  const ids = targetsOf(practice).map(({ id }) => id);
  const clear = ids.filter(target => isReadable(practice, { target, scope: 'near' }));
  expect(clear.length / ids.length).toBeGreaterThan(0.9);
});

it('knows that a circuit on two floors is too big to read', () => {
  expect(isReadable(practice, { target: 'd1', scope: 'circuit' })).toBe(false);
});

it('refuses a request that the printed callout contradicts', () => {
  expect(() => planView(house, { callout: 11, target: 'a2', scope: 'near' })).toThrow(
    'points at a1',
  );
  expect(() => planView(house, { callout: 4, blank: 'suffix', scope: 'near' })).toThrow('blank');
  expect(() => planView(house, { callout: 19, scope: 'near' })).toThrow('no callout 19');
});
