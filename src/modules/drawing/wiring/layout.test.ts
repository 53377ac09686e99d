import fc from 'fast-check';
import { neighbours } from '../../lists';
import { jointsIn, solve, terminalId } from '../../wiring';
import { anyCircuit, sketch } from '../../wiring/fixtures';
import { viewOf } from '../svg';
import { layOut, wiringDiagram } from '.';

const forLayouts = check =>
  fc.assert(
    fc.property(fc.nat(), fc.boolean(), (seed, roomy) =>
      check(layOut(solve(anyCircuit(seed)), { roomy })),
    ),
    { seed: 11, numRuns: 60 },
  );

const segmentsOf = ({ wires }) =>
  wires.flatMap(wire => neighbours(wire.points).map(([from, to]) => ({ wire, from, to })));

function gap([x, y], { from: [ax, ay], to: [bx, by] }) {
  const [dx, dy] = [bx - ax, by - ay];
  const along = Math.max(
    0,
    Math.min(1, ((x - ax) * dx + (y - ay) * dy) / (dx * dx + dy * dy || 1)),
  );
  return Math.hypot(ax + along * dx - x, ay + along * dy - y);
}

const terminalsOf = ({ supply, devices }) => [...supply, ...devices.flatMap(one => one.terminals)];

test('the wires of each net form one tree over its terminals, and end on them', () => {
  forLayouts(layout => {
    const spots = new Map([
      ...terminalsOf(layout).map(one => [terminalId(one), one.at]),
      ...layout.junctions.map(({ id, at }) => [id, at]),
    ]);
    for (const net of layout.wiring.nets) {
      const wires = layout.wires.filter(wire => wire.net === net);
      const reached = new Set([terminalId(net.terminals[0])]);
      for (const end of reached) {
        wires.filter(w => w.ends.includes(end)).forEach(w => w.ends.forEach(e => reached.add(e)));
      }
      expect(net.terminals.map(terminalId).filter(id => !reached.has(id))).toEqual([]);
      expect(wires).toHaveLength(reached.size - 1);
      expect(wires.map(({ points }) => [points[0], points.at(-1)])).toEqual(
        wires.map(({ ends }) => ends.map(end => spots.get(end))),
      );
    }
  });
});

test('a joint is one dot, with as many wires as it joins', () => {
  forLayouts(({ wiring, junctions, wires }) => {
    for (const box of wiring.circuit.boxes) {
      const drawn = junctions
        .filter(({ place }) => place === box)
        .map(({ id }) => wires.filter(({ ends }) => ends.includes(id)).length);
      expect(drawn.sort()).toEqual(
        jointsIn(wiring, box)
          .map(({ runs }) => runs.length)
          .sort(),
      );
    }
  });
});

test('wires of different nets only ever cross: none grazes a bend, dot or terminal of another', () => {
  forLayouts(layout => {
    const segments = segmentsOf(layout);
    const clearance = (net, point) =>
      Math.min(...segments.filter(({ wire }) => wire.net !== net).map(one => gap(point, one)));
    const bends = layout.wires.flatMap(({ net, points }) =>
      points.filter((point, at) => isBend(points, at)).map(point => clearance(net, point)),
    );
    const dots = layout.junctions.map(({ net, at }) => clearance(net, at));
    expect(Math.min(...bends)).toBeGreaterThanOrEqual(4);
    expect(Math.min(...dots)).toBeGreaterThanOrEqual(11);
  });
});

function isBend(points, at) {
  const [x, y] = points[at];
  const elsewhere = ([px, py]) => px !== x || py !== y;
  const [before, after] = [
    points.slice(0, at).findLast(elsewhere),
    points.slice(at).find(elsewhere),
  ];
  return !before || !after || gap([x, y], { from: before, to: after }) > 0.01;
}

test('four boxes and twelve devices fit the width of a phone', () => {
  const circuit = sketch(
    'src=A A-a A-b A-B A-C B-c B-d B-e C-f C-g C-D D-h D-i D-j',
    'a:load:ア b:switch3way:ア c:load:イ d:switch:イ d:outlet e:load:イ f:switch4way:ア ' +
      'g:load:ア h:switch3way:ア h:switch:ウ i:load:ウ j:outlet',
  );
  const image = wiringDiagram(layOut(solve(circuit)), {
    problem: { circuit, ask: 'marks', box: 'A' },
  });
  expect(viewOf(image).width).toBe(340);
  expect(image.match(/<[a-z]/g).length).toBeLessThan(160);
});
