export const SOURCES = {
  ohm: 'オームの法則',
  kirchhoff: 'オームの法則，キルヒホッフの法則',
  ampacity: '電技解釈 第146条',
  /** The 解釈 gives neither 7 捨 8 入 nor a cable's allowable current. */
  derated: '電技解釈 第146条，内線規程',
  feeder: '電技解釈 第148条',
  branch: '電技解釈 第149条',
};
