export const SOURCES = {
  ohm: 'オームの法則',
  kirchhoff: 'オームの法則，キルヒホッフの法則',
  ampacity: '電技解釈 第146条',
  feeder: '電技解釈 第148条',
  branch: '電技解釈 第149条',
};
