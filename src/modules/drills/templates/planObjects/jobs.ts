/** What a tool or a part is there for, as it reads before に使用する. */
export const JOBS = {
  hold: '加工する管の固定',
  cut: '管の切断',
  file: '切り口の外側のバリ取り',
  ream: '切り口の面取り',
  thread: '管の端のねじ切り',
  bend: '管の曲げ加工',
  screw: '管相互の締付け',
  tighten: 'ロックナットの締付け',
  pull: '管への通線',
  bore: '柱やはりの穴あけ',
  nail: 'ステープルの打込み',
  strip: '被覆のはぎ取り',
  snip: '電線の切断',
  drive: '接地極の打込み',

  enclose: '電線の収容と保護',
  couple: '管相互の接続',
  toBox: '管とボックスとの接続',
  fix: '造営材（壁や柱）への固定',
  clamp: '鉄骨への管の固定',
  turn: '管が直角に曲がる箇所',
  guard: '管の端での電線の保護',
  electrode: '接地極',
  anchor: '引込線の引留め',
};
export type Job = keyof typeof JOBS;
