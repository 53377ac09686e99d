import { COLOUR_NAMES, CORE_COLOURS, threeWireVolts } from '../../electrical';
import type { FaultyThreeWire, ThreeWireFault } from '../../electrical';
import { num } from '../../text';
import { breakMark, coil, earth, junction, load, voltageArrow, wire } from '../circuit';
import { HINT, join, lineArt, STRESS } from '../svg';
import type { Svg } from '../svg';
import { SMALL_TEXT, STEM_WIDTH, tag } from './canvas';

const ROWS = { black: 26, white: 86, red: 146 };
type Colour = keyof typeof ROWS;

function supplyRow(colour: Colour, fault?: ThreeWireFault): number {
  if (fault === `${colour}Swapped`) return ROWS.white;
  const swapped = CORE_COLOURS.find(other => fault === `${other}Swapped`);
  return ROWS[colour === 'white' && swapped ? swapped : colour];
}

function lines(endX: number, fault?: ThreeWireFault): Svg {
  return join(
    coil([40, ROWS.white], [40, ROWS.black]),
    coil([40, ROWS.red], [40, ROWS.white]),
    junction([40, ROWS.white]),
    wire([40, ROWS.white], [15, ROWS.white]),
    earth([15, ROWS.white]),
    CORE_COLOURS.map(colour => {
      const [from, to] = [supplyRow(colour, fault), ROWS[colour]];
      return [
        wire([40, from], [58, from], [92, to], [endX, to]),
        tag([104, to - 11], COLOUR_NAMES[colour]),
        fault === `${colour}Open` && breakMark([74, to], { colour: STRESS }),
      ];
    }),
  );
}

const reading = (x: number, from: Colour, to: Colour, faulty?: FaultyThreeWire) =>
  voltageArrow([x, ROWS[from]], [x, ROWS[to]], {
    label: `${num(threeWireVolts(from, to, faulty), 0)} V`,
    size: SMALL_TEXT,
    colour: STRESS,
  });

/** A sound supply, with the voltages between its wires and to earth. */
export const threeWireGuide = () =>
  lineArt(
    STEM_WIDTH,
    162,
    lines(186),
    [ROWS.black, ROWS.red].map(y => wire([186, y], [240, y])),
    reading(150, 'black', 'white'),
    reading(150, 'white', 'red'),
    reading(218, 'black', 'red'),
    CORE_COLOURS.map(colour =>
      tag([256, ROWS[colour]], `対地 ${threeWireVolts(colour, 'earth')} V`, {
        side: 'right',
        colour: HINT,
      }),
    ),
  );

/** Two loads and the voltage on each. The fault itself is drawn only once it is `revealed`. */
export const threeWireLoads = (faulty: FaultyThreeWire, revealed: boolean) =>
  lineArt(
    STEM_WIDTH,
    162,
    lines(250, revealed ? faulty.fault : undefined),
    reading(180, 'black', 'white', faulty),
    reading(180, 'white', 'red', faulty),
    load([250, ROWS.black], [250, ROWS.white], { label: '機器 A' }),
    load([250, ROWS.white], [250, ROWS.red], { label: '機器 B' }),
    junction([250, ROWS.white]),
  );
