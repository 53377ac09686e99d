import type { Figure } from '../../../src/modules/course';
import { circle, lineArt, PAPER, STRESS } from '../../../src/modules/drawing';
import type { Children } from '../../../src/modules/drawing';
import { caption, junction, loadBox, wire } from '../../../src/modules/drawing/circuit';
import { CHOICE_WIDTH, STEM_WIDTH, tag } from '../../../src/modules/drawing/meters';

const [ABOVE, TOP, BEND, MIDDLE, BOTTOM] = [15, 46, 72, 82, 116];

const dial = (x: number, y: number, label: string) => [
  circle(x, y, 12, { fill: PAPER }),
  caption([x, y], { label }),
];

const across = (x: number, letter: string) => [
  wire([x, TOP], [x, BOTTOM]),
  [TOP, BOTTOM].map(y => junction([x, y])),
  dial(x, MIDDLE, letter),
];

const leadToOwnWire = (x: number, side: 1 | -1) => [
  wire([x + 5 * side, TOP], [x + 5 * side, BEND], [x + 21 * side, BEND], [x + 21 * side, TOP]),
  junction([x + 21 * side, TOP]),
];

const wattmeter = (x: number) => [
  leadToOwnWire(x, -1),
  wire([x + 5, TOP], [x + 5, BOTTOM]),
  junction([x + 5, BOTTOM]),
  dial(x, TOP, 'W'),
];

const circuit = (width: number, alt: string, ...parts: Children[]): Figure => ({
  image: lineArt(
    width,
    BOTTOM + 12,
    [TOP, BOTTOM].map(y => wire([20, y], [width - 20, y])),
    parts,
    loadBox([2, TOP - 8], BOTTOM - TOP + 16, '電源', 18),
    loadBox([width - 20, TOP - 8], BOTTOM - TOP + 16, '負荷', 18),
  ),
  alt,
});

export const figures = {
  fig_wattmeter_leads: circuit(
    STEM_WIDTH,
    '4本の線で描いた電力計。左右の2本は電流コイルの線で，負荷と直列になる。下の2本は電圧コイルの線で，上下の電線に1本ずつつながる',
    wattmeter(130),
    tag([170, 20], 'W の左右の2本：電流コイル（直列）', { colour: STRESS }),
    tag([226, MIDDLE], '下の2本：電圧コイル\n上下の電線へ1本ずつ', { colour: STRESS }),
  ),
  fig_wattmeter_sound: circuit(
    CHOICE_WIDTH,
    'W と A は上の電線の途中に，V は上下の電線の間にある。W の下の2本は，上下の電線に1本ずつつながる',
    wattmeter(54),
    across(94, 'V'),
    dial(126, TOP, 'A'),
  ),
  fig_wattmeter_bypassed: circuit(
    CHOICE_WIDTH,
    'W は上の電線の途中にあり，A がその両側をまたぐ。V は上下の電線の間にある。W の下の2本は，上下の電線に1本ずつつながる',
    wire([33, TOP], [33, ABOVE], [75, ABOVE], [75, TOP]),
    junction([75, TOP]),
    dial(54, ABOVE, 'A'),
    wattmeter(54),
    across(114, 'V'),
  ),
  fig_wattmeter_one_wire: circuit(
    CHOICE_WIDTH,
    'W と A は上の電線の途中に，V は上下の電線の間にある。W の下の2本は，どちらも上の電線につながる',
    leadToOwnWire(54, -1),
    leadToOwnWire(54, 1),
    dial(54, TOP, 'W'),
    across(98, 'V'),
    dial(126, TOP, 'A'),
  ),
  fig_wattmeter_swapped: circuit(
    CHOICE_WIDTH,
    'W と V は上の電線の途中に，A は上下の電線の間にある。W の下の2本は，上下の電線に1本ずつつながる',
    wattmeter(54),
    across(94, 'A'),
    dial(126, TOP, 'V'),
  ),
};
