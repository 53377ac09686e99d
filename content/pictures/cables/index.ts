import { emEef, vvfThreeCore, vvfTwoCore } from './flat';
import { cv, cvt, iv, vvr } from './round';

export const drawings = {
  pic_vvf_2c: vvfTwoCore,
  pic_vvf_3c: vvfThreeCore,
  pic_em_eef: emEef,
  pic_vvr: vvr,
  pic_cv: cv,
  pic_cvt: cvt,
  pic_iv: iv,
};
