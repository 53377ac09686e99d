import { mountingFrame, plasterCover } from './covers';
import { concreteBox, outletBox, pullBox, vvfJointBox } from './junction';
import {
  exposedSwitchBoxResin,
  exposedSwitchBoxSteel,
  flushSwitchBoxResin,
  flushSwitchBoxSteel,
} from './switchBoxes';

export const drawings = {
  pic_plaster_cover: plasterCover,
  pic_mounting_frame: mountingFrame,
  pic_outlet_box: outletBox,
  pic_concrete_box: concreteBox,
  pic_pull_box: pullBox,
  pic_vvf_joint_box: vvfJointBox,
  pic_exposed_switch_box_steel: exposedSwitchBoxSteel,
  pic_exposed_switch_box_resin: exposedSwitchBoxResin,
  pic_flush_switch_box_resin: flushSwitchBoxResin,
  pic_flush_switch_box_steel: flushSwitchBoxSteel,
};
