import { publishedPaper } from '../shared/sources';

/** Each tool and the work that it is made for. A key with `pic_` before it is the tool's picture. */
export const TOOLS = {
  pipe_vise: { name: 'パイプバイス', work: '加工する金属管の固定' },
  hacksaw: { name: '金切りのこ', work: '金属管の切断' },
  pipe_cutter: { name: 'パイプカッタ', work: '厚鋼電線管の切断' },
  flat_file: { name: '平やすり', work: '金属管の外側のバリ取り' },
  reamer: { name: 'リーマ', work: '金属管の内側の面取り' },
  threader: { name: 'リード型ねじ切り器', work: '薄鋼電線管のおねじの加工' },
  pipe_bender: { name: 'パイプベンダ', work: '金属管の曲げ' },
  pipe_wrench: { name: 'パイプレンチ', work: 'カップリングの締付け' },
  pump_pliers: { name: 'ウォータポンププライヤ', work: 'ロックナットの締付け' },
  plica_knife: { name: 'プリカナイフ', work: '2種金属製可とう電線管の切断' },
  resin_pipe_cutter: { name: '合成樹脂管用カッタ', work: '硬質ポリ塩化ビニル電線管の切断' },
  chamfer_tool: { name: '面取器', work: '硬質ポリ塩化ビニル電線管の切り口の仕上げ' },
  torch: { name: 'トーチランプ', work: '硬質ポリ塩化ビニル電線管の曲げ' },
  crimper_ring_sleeve: { name: '圧着ペンチ', work: 'リングスリーブによる電線の接続' },
  hydraulic_crimper: { name: '手動油圧式圧着器', work: '太い電線への端子の取付け' },
  cable_cutter: { name: 'ケーブルカッタ', work: '太い電線の切断' },
  bolt_cutter: { name: 'ボルトクリッパ', work: 'メッセンジャワイヤの切断' },
  electrician_knife: { name: '電工ナイフ', work: 'ケーブルの外装のはぎ取り' },
  wire_stripper: { name: 'ワイヤストリッパ', work: '電線の絶縁被覆のはぎ取り' },
  fish_tape: { name: '呼び線挿入器', work: '屋内の電線管への通線' },
  wire_tensioner: { name: '張線器', work: '架空電線のたるみの調整' },
  hole_saw: { name: 'ホルソ', work: '鋼板の穴あけ' },
  knockout_punch: { name: 'ノックアウトパンチャ', work: '金属製の盤の穴あけ' },
  wood_bit: { name: '木工用ドリルビット', work: '木の柱の穴あけ' },
  tap: { name: 'タップ', work: '金属板の穴のめねじの加工' },
  hammer: { name: 'ハンマ', work: 'ステープルの打込み' },
  laser_marker: { name: 'レーザー墨出し器', work: '器具の位置を決める基準線の投影' },
};
export type Tool = keyof typeof TOOLS;

/**
 * A tool's foils cannot do its work, and it cannot do theirs. They are listed, not derived, because
 * uses overlap: a hacksaw also cuts resin pipe and thick wire, and a hole saw also cuts wood.
 */
export const FOILS: Record<Tool, Tool[]> = {
  pipe_vise: ['fish_tape', 'wire_tensioner', 'knockout_punch', 'hydraulic_crimper'],
  hacksaw: ['pipe_bender', 'threader', 'pipe_wrench', 'tap'],
  pipe_cutter: ['pipe_bender', 'pipe_wrench', 'threader', 'cable_cutter'],
  flat_file: ['pipe_wrench', 'threader', 'tap', 'pipe_bender'],
  reamer: ['threader', 'tap', 'pipe_wrench', 'pipe_bender'],
  threader: ['pipe_cutter', 'pipe_bender', 'tap', 'hole_saw'],
  pipe_bender: ['torch', 'pipe_wrench', 'pipe_cutter', 'threader'],
  pipe_wrench: ['pipe_bender', 'pipe_cutter', 'reamer', 'bolt_cutter'],
  pump_pliers: ['bolt_cutter', 'threader', 'tap', 'knockout_punch'],
  plica_knife: ['pipe_bender', 'threader', 'torch', 'hole_saw'],
  resin_pipe_cutter: ['pipe_bender', 'threader', 'torch', 'knockout_punch'],
  chamfer_tool: ['threader', 'pipe_bender', 'tap', 'hole_saw'],
  torch: ['pipe_bender', 'threader', 'pipe_wrench', 'reamer'],
  crimper_ring_sleeve: ['pump_pliers', 'bolt_cutter', 'knockout_punch', 'wire_tensioner'],
  hydraulic_crimper: ['knockout_punch', 'pipe_bender', 'wire_tensioner', 'pipe_wrench'],
  cable_cutter: ['pipe_cutter', 'wire_tensioner', 'knockout_punch', 'reamer'],
  bolt_cutter: ['pump_pliers', 'wire_stripper', 'pipe_wrench', 'tap'],
  electrician_knife: ['bolt_cutter', 'hole_saw', 'wire_tensioner', 'tap'],
  wire_stripper: ['bolt_cutter', 'wire_tensioner', 'fish_tape', 'reamer'],
  fish_tape: ['wire_tensioner', 'hydraulic_crimper', 'laser_marker', 'pipe_wrench'],
  wire_tensioner: ['fish_tape', 'wire_stripper', 'pipe_bender', 'pipe_vise'],
  hole_saw: ['threader', 'pipe_cutter', 'chamfer_tool', 'bolt_cutter'],
  knockout_punch: ['hydraulic_crimper', 'pipe_bender', 'wood_bit', 'pipe_cutter'],
  wood_bit: ['knockout_punch', 'tap', 'threader', 'chamfer_tool'],
  tap: ['threader', 'wood_bit', 'chamfer_tool', 'pipe_cutter'],
  hammer: ['crimper_ring_sleeve', 'reamer', 'wire_tensioner', 'tap'],
  laser_marker: ['fish_tape', 'hole_saw', 'pipe_cutter', 'wire_stripper'],
};

export const purposeOf = ({ name, work }: { name: string; work: string }) =>
  `${name}は，${work}に用いる。`;

const PAPERS = publishedPaper('2021年下期～2025年上期');

/** Tools whose use the keys of those papers do not state. */
const TRADE_SOURCES: Partial<Record<Tool, string>> = {
  pump_pliers: 'electricwork.biz「ウォーターポンププライヤーとは」',
  plica_knife: 'denzai-kanzai.com「金属製可とう電線管（プリカチューブ）とは」',
  tap: 'sakusakuec.com「タップハンドルとは」',
  laser_marker: 'monotsukuri.net「レーザー墨出し器」',
};

export const sourceOf = (tool: Tool) => TRADE_SOURCES[tool] ?? PAPERS;

/** For a question on several tools at once. */
export const TOOL_SOURCE = `${PAPERS}ほか`;
