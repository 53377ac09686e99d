import { entranceCap, universal } from './bodies';
import { flexibleMetalConduit, normalBend, threadedConduit, threadlessConduit } from './conduits';
import {
  combinationCoupling,
  flexibleBoxConnector,
  threadedCoupling,
  threadlessBoxConnector,
  threadlessCoupling,
} from './couplings';
import { insulatingBushing, locknut, ringReducer, rubberBushing } from './rings';

export const drawings = {
  pic_universal: universal,
  pic_entrance_cap: entranceCap,
  pic_threadless_conduit: threadlessConduit,
  pic_threaded_conduit: threadedConduit,
  pic_flexible_metal_conduit: flexibleMetalConduit,
  pic_normal_bend: normalBend,
  pic_threadless_coupling: threadlessCoupling,
  pic_threaded_coupling: threadedCoupling,
  pic_combination_coupling: combinationCoupling,
  pic_threadless_box_connector: threadlessBoxConnector,
  pic_flexible_box_connector: flexibleBoxConnector,
  pic_locknut: locknut,
  pic_insulating_bushing: insulatingBushing,
  pic_rubber_bushing: rubberBushing,
  pic_ring_reducer: ringReducer,
};
