import { cableRack, lightingDuct, metalRaceway, metalRacewayType2, trough } from './channels';
import { conduitClamp, pfSaddle, saddle, staple } from './fasteners';
import { burialMarkerSheet, deadEndInsulator, earthRod, knobInsulator } from './outdoor';

export const drawings = {
  pic_cable_rack: cableRack,
  pic_lighting_duct: lightingDuct,
  pic_metal_raceway: metalRaceway,
  pic_metal_raceway_type2: metalRacewayType2,
  pic_trough: trough,
  pic_saddle: saddle,
  pic_pf_saddle: pfSaddle,
  pic_staple: staple,
  pic_conduit_clamp: conduitClamp,
  pic_burial_marker_sheet: burialMarkerSheet,
  pic_dead_end_insulator: deadEndInsulator,
  pic_knob_insulator: knobInsulator,
  pic_earth_rod: earthRod,
};
