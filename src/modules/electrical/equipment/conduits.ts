/** By the code that a plan prints. 薄鋼 and 厚鋼 have none. */
export const CONDUIT_NAMES = {
  E: 'ねじなし電線管',
  thin: '薄鋼電線管',
  thick: '厚鋼電線管',
  F2: '2種金属製可とう電線管',
  VE: '硬質ポリ塩化ビニル電線管',
  PF: '合成樹脂製可とう電線管',
  FEP: '波付硬質合成樹脂管',
};
