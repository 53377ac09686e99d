import type { Item } from '../../../course';
import { isStranded } from '../../../electrical';
import { sizeNumber } from '../../../electrical/distribution';
import { first } from '../../../lists';
import { CONDUIT_TYPES, isLaid, labelOf, runText, supplyAt, WIRE_TYPES } from '../../../plan';
import type { Run } from '../../../plan';
import { crossedBlanks } from '../shared/crossed';
import { objectFigure, SYMBOL_SOURCE } from './families';
import { COMPARED_LINES, lineStylesFigure } from './figures';
import type { Asking, Reader, Spot } from './onPlan';
import { showsItsDashes, whereIs } from './sheet';
import { nameChoices, rivalsOf } from './symbols';

export const ofRuns =
  (read: (spot: Spot, run: Run) => Asking[]): Reader =>
  spot =>
    spot.target.type === 'run' && isLaid(spot.target.run) ? read(spot, spot.target.run) : [];

const pictureAndSource = (spot: Spot, entry: Item) => ({
  explanationFigure: objectFigure(spot, entry),
  source: SYMBOL_SOURCE,
});

export const lineStyle = ofRuns((spot, run) => {
  const { plan, target, item } = spot;
  const laid = COMPARED_LINES.find(style => style === run.laid);
  if (!laid || !showsItsDashes(plan, run) || supplyAt(plan, run.id).line !== 'power') return [];
  const entryOf = (style: string) => item(`sym_line_${style}`);
  const entry = entryOf(laid);
  return [
    {
      asks: 'name',
      about: laid,
      pose: mix => ({
        stem: '部分の線が表す配線の方法は。',
        ...nameChoices(spot, entry, mix),
        point: '配線をどこに通すかは，線の種類で表す。',
        working: [
          `${whereIs(plan, target)}にある器具につながる線で，切れ目の有無と長さを見る。`,
          entry.clue,
          `これは${entry.name}で，${entry.use}`,
        ],
        remember:
          '実線は天井隠ぺい，長い破線は床隠ぺい，細かい点線は露出，一点鎖線は地中。切れた線は，一つ一つの長さで見分ける。',
        explanationFigure: lineStylesFigure(laid, style => entryOf(style).name),
        source: SYMBOL_SOURCE,
      }),
    },
  ];
});

const wireTeaching = (spot: Spot, run: Run, entry: Item) => ({
  point: '線に添えた文字は，電線の種類，太さ，心線の数の順に読む。',
  working: [
    `線に添えた「${runText(spot.plan, run)}」のうち，先頭の ${run.wire} が電線の種類である。`,
    `${run.wire} は ${entry.name}で，${entry.use}`,
  ],
  remember:
    'V はビニル，C は架橋ポリエチレン，E はポリエチレン。末尾の F は平形，R は丸形，T は 3 本より。',
  ...pictureAndSource(spot, entry),
});

export const wireKind = ofRuns((spot, run) => {
  if (!labelOf(spot.plan, run).wire) return [];
  const entry = spot.item(WIRE_TYPES[run.wire].symbol);
  const option = ({ id, name }: Item) => ({
    text: name,
    reason: `その記号は ${id.split('_').slice(2).join('-').toUpperCase()} である。`,
  });
  return [
    {
      asks: 'name',
      about: run.wire,
      pose: mix => ({
        stem: '部分に用いる電線の名称は。',
        key: option(entry),
        wrong: mix(rivalsOf(spot, entry)).map(option),
        ...wireTeaching(spot, run, entry),
      }),
    },
  ];
});

export const wireSize = ofRuns((spot, run) => {
  const { size, cores, wire, omit } = run;
  const printed = labelOf(spot.plan, run).wire;
  if (!printed || !size || omit) return [];
  const { sheathed, symbol } = WIRE_TYPES[wire];
  const digits = sizeNumber(size);
  const [area, diameter] = [`断面積 ${digits} mm²`, `直径 ${digits} mm`];
  const cable = cores ? ` ${cores} 心ケーブル` : 'ケーブル';
  const wires = cores ? `絶縁電線 ${cores} 本` : '絶縁電線';
  const thickness = isStranded(size)
    ? { right: area, wrong: diameter, slip: `${digits} は，より線の断面積である。` }
    : { right: diameter, wrong: area, slip: `${digits} は，単線の直径である。` };
  const build = sheathed
    ? { right: cable, wrong: wires, slip: `${wire} は，シースのあるケーブルである。` }
    : { right: wires, wrong: cable, slip: `${wire} は，シースのない絶縁電線である。` };
  return [
    {
      asks: 'size',
      about: printed,
      pose: () => ({
        stem: `部分の「${printed}」が表す電線は。`,
        ...crossedBlanks(
          thickness,
          build,
          '太さの単位も電線の種類も合う。',
          (a, b) => `${a} の${b}`,
        ),
        ...wireTeaching(spot, run, spot.item(symbol)),
        working: [build.slip, thickness.slip],
        remember:
          '1.6，2.0，2.6 は直径［mm］。3.5，5.5，8，14 は断面積［mm²］。-3C は 3 心，×3 は 3 本。',
      }),
    },
  ];
});

function conduitAt(spot: Spot, run: Run) {
  const printed = labelOf(spot.plan, run).conduit;
  if (!printed || !run.conduit) return undefined;
  const { symbol, sizeIs } = CONDUIT_TYPES[run.conduit.type];
  const entry = spot.item(symbol);
  const teaching = (step: string) => ({
    point: '線に添えた ( ) の中は，電線を収める管の種類と太さを表す。',
    working: [
      `矢印の先の線には，${printed} と添えてある。`,
      `これは${entry.name}で，${entry.use}`,
      step,
    ],
    ...pictureAndSource(spot, entry),
  });
  return { printed, entry, sizeIs, size: run.conduit.size, teaching };
}

export const conduitKind = ofRuns((spot, run) => {
  const conduit = conduitAt(spot, run);
  if (!conduit) return [];
  const { entry, teaching } = conduit;
  return [
    {
      asks: 'name',
      about: entry.id,
      pose: mix => ({
        stem: '部分の配線を収める管の種類は。',
        ...nameChoices(spot, entry, mix),
        ...teaching(entry.clue),
        remember:
          'E はねじなし，F2 は金属製可とう，PF は合成樹脂製可とう，VE は硬質ポリ塩化ビニル，FEP は波付。',
      }),
    },
  ];
});

const DIAMETERS = { outer: ['外径', '内径'], inner: ['内径', '外径'] } as const;

export const conduitSize = ofRuns((spot, run) => {
  const conduit = conduitAt(spot, run);
  if (!conduit?.sizeIs || !conduit.size) return [];
  const { printed, entry, size, teaching } = conduit;
  const [right, wrong] = DIAMETERS[conduit.sizeIs];
  const diameter = { right, wrong, slip: `この管の ${size} は，${right}に近い値［mm］である。` };
  const tubes = rivalsOf(spot, entry).filter(({ id }) => id.startsWith('sym_conduit_'));
  return [
    {
      asks: 'size',
      about: printed,
      pose(mix) {
        const { name, look } = first(mix(tubes));
        return {
          stem: `部分の ${printed} が表す管の太さと種類は。`,
          ...crossedBlanks(
            diameter,
            { right: entry.name, wrong: name, slip: `${name}の記号は，${look}。` },
            entry.clue,
            (side, kind) => `${side}が約 ${size} mm の${kind}`,
          ),
          ...teaching(diameter.slip),
          remember: '外径で呼ぶのは，薄鋼とねじなし（E）。厚鋼，F2，VE，PF は内径で呼ぶ。',
        };
      },
    },
  ];
});
