import { cannedGear } from './canned';
import { dialledGear } from './dials';
import { levelControls } from './level';
import { remoteControlGear } from './remote';
import { starterGear } from './starter';

export const drawings = {
  ...starterGear,
  ...remoteControlGear,
  ...dialledGear,
  ...cannedGear,
  ...levelControls,
};
