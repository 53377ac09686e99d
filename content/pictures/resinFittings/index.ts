import { cdConduit, fepConduit, pfConduit, veConduit } from './conduits';
import { fepConnector, pfBoxConnector, pfCoupling, tsCoupling, veBoxConnector } from './fittings';

export const drawings = {
  pic_ve_conduit: veConduit,
  pic_pf_conduit: pfConduit,
  pic_cd_conduit: cdConduit,
  pic_fep_conduit: fepConduit,
  pic_ts_coupling: tsCoupling,
  pic_ve_box_connector: veBoxConnector,
  pic_pf_coupling: pfCoupling,
  pic_pf_box_connector: pfBoxConnector,
  pic_fep_connector: fepConnector,
};
