import { ceilingVentFan } from './ceilingFan';
import { ceilingRoseRound, ceilingRoseSquare } from './ceilingRoses';
import { exitSign } from './exitSign';
import { fluorescentFixture, fluorescentPullSwitch, glowStarter } from './fluorescent';
import { ceilingLight, chandelier, downlight, pendant, wallLight } from './lights';
import { keySocket, lampReceptacle, pullSocket, waterproofSocket } from './sockets';
import { ventilationFan } from './wallFan';

export const drawings = {
  pic_ceiling_light: ceilingLight,
  pic_ceiling_rose_round: ceilingRoseRound,
  pic_ceiling_rose_square: ceilingRoseSquare,
  pic_ceiling_vent_fan: ceilingVentFan,
  pic_chandelier: chandelier,
  pic_downlight: downlight,
  pic_exit_sign: exitSign,
  pic_fluorescent_fixture: fluorescentFixture,
  pic_fluorescent_pull_switch: fluorescentPullSwitch,
  pic_glow_starter: glowStarter,
  pic_key_socket: keySocket,
  pic_lamp_receptacle: lampReceptacle,
  pic_pendant: pendant,
  pic_pull_socket: pullSocket,
  pic_ventilation_fan: ventilationFan,
  pic_wall_light: wallLight,
  pic_waterproof_socket: waterproofSocket,
};
