import { ringSleeveCrimper, terminalCrimper } from './crimpers';
import { boltCutter, cableCutter, pliers } from './cutters';
import { hydraulicCrimper } from './hydraulicCrimper';
import { electricianKnife } from './knife';
import { fishTape, wireTensioner } from './pulling';
import { cableStripper, wireStripper } from './strippers';

export const drawings = {
  pic_bolt_cutter: boltCutter,
  pic_cable_cutter: cableCutter,
  pic_cable_stripper: cableStripper,
  pic_crimper_ring_sleeve: ringSleeveCrimper,
  pic_crimper_terminal: terminalCrimper,
  pic_electrician_knife: electricianKnife,
  pic_fish_tape: fishTape,
  pic_hydraulic_crimper: hydraulicCrimper,
  pic_pliers: pliers,
  pic_wire_stripper: wireStripper,
  pic_wire_tensioner: wireTensioner,
};
