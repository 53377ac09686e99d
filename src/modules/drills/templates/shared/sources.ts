export const ORDINANCE = '「電気設備に関する技術基準を定める省令」';
export const INTERPRETATION = '「電気設備の技術基準の解釈」';

export const publishedPaper = (sitting: string) =>
  `電気技術者試験センター 公表問題・解答（${sitting}）`;

export const SOURCES = {
  ohm: 'オームの法則',
  kirchhoff: 'オームの法則，キルヒホッフの法則',
  ampacity: '電技解釈 第146条',
  /** The 解釈 gives neither 7 捨 8 入 nor a cable's allowable current. */
  derated: '電技解釈 第146条，内線規程',
  feeder: '電技解釈 第148条',
  branch: '電技解釈 第149条',
};
