export interface ProductKind {
  name: string;
  /** The ratings that the law lists it for, where the exam cares. */
  within?: string;
  /** Goods that lie inside every limit of the list. */
  examples: readonly string[];
}

/** 電気用品安全法施行令 別表第一. */
export const SPECIFIED_PRODUCTS: readonly ProductKind[] = [
  {
    name: '絶縁電線',
    within: '100 mm² 以下',
    examples: ['8 mm² の 600V ビニル絶縁電線', '38 mm² の 600V ビニル絶縁電線'],
  },
  {
    name: 'ケーブル',
    within: '22 mm² 以下，7心以下',
    examples: ['直径 1.6 mm，2心の 600V VVF ケーブル', '14 mm²，3心の 600V CV ケーブル'],
  },
  { name: 'コード', examples: ['1.25 mm² のビニルコード'] },
  {
    name: 'キャブタイヤケーブル',
    within: '100 mm² 以下，7心以下',
    examples: ['2 mm²，3心のキャブタイヤケーブル'],
  },
  { name: '温度ヒューズ', examples: ['定格 250 V の温度ヒューズ'] },
  {
    name: 'つめ付ヒューズ，管形ヒューズ',
    within: '1～200 A',
    examples: ['250 V 30 A のつめ付ヒューズ'],
  },
  {
    name: '点滅器',
    within: '30 A 以下',
    examples: ['300 V 15 A のタンブラースイッチ', '125 V 15 A のタイムスイッチ'],
  },
  {
    name: '配線用遮断器，漏電遮断器',
    within: '100 A 以下',
    examples: ['100 V 20 A の配線用遮断器', '200 V 50 A の漏電遮断器'],
  },
  {
    name: '箱開閉器，フロートスイッチ，圧力スイッチ',
    within: '100 A 以下',
    examples: ['250 V 30 A の箱開閉器', '250 V 5 A のフロートスイッチ'],
  },
  { name: '電流制限器', within: '100 A 以下', examples: ['100 V 40 A の電流制限器'] },
  {
    name: '差込み接続器，ソケット，ローゼット，ジョイントボックス',
    within: '50 A 以下',
    examples: ['250 V 20 A の差込み接続器', '125 V 6 A の引掛シーリングローゼット'],
  },
  { name: '蛍光灯用安定器', within: '500 W 以下', examples: ['100 V，40 W 用の蛍光灯用安定器'] },
  {
    name: '電気便座，電気温水器',
    within: '10 kW 以下',
    examples: ['100 V 50 W の電気便座', '200 V 4.4 kW の電気温水器'],
  },
  { name: '電気ポンプ', within: '1.5 kW 以下', examples: ['100 V 400 W の井戸用電気ポンプ'] },
  {
    name: '自動販売機',
    within: '冷却装置や電熱装置付き',
    examples: ['100 V の冷却装置付き自動販売機'],
  },
  { name: '直流電源装置', within: '1 kV・A 以下', examples: ['100 V，30 V・A の直流電源装置'] },
  { name: '携帯発電機', within: '30～300 V', examples: ['定格 100 V の携帯発電機'] },
];

/** 別表第二: 電気用品 that are not 特定. */
export const OTHER_PRODUCTS: readonly ProductKind[] = [
  {
    name: 'ケーブル',
    within: '22 mm² を超え 100 mm² 以下',
    examples: ['38 mm²，3心の 600V CV ケーブル', '60 mm²，2心の 600V VVR ケーブル'],
  },
  {
    name: '電線管',
    within: '内径 120 mm 以下',
    examples: ['外径 25 mm の鋼製のねじなし電線管', '内径 22 mm の合成樹脂製可とう電線管'],
  },
  { name: '電線管の附属品', examples: ['25 mm の電線管用のカップリング'] },
  {
    name: '線ぴ，フロアダクト',
    examples: ['幅 40 mm の金属製線ぴ（鋼製）', '幅 50 mm のフロアダクト'],
  },
  { name: 'ケーブル配線用スイッチボックス', examples: ['樹脂製のケーブル配線用スイッチボックス'] },
  {
    name: '筒形ヒューズ，栓形ヒューズ',
    within: '1～200 A',
    examples: ['250 V 60 A の筒形ヒューズ'],
  },
  {
    name: 'リモートコントロールリレー',
    within: '30 A 以下',
    examples: ['250 V 15 A のリモートコントロールリレー'],
  },
  {
    name: 'カバー付ナイフスイッチ，電磁開閉器',
    within: '100 A 以下',
    examples: ['250 V 30 A のカバー付ナイフスイッチ', '200 V 20 A の箱入り電磁開閉器'],
  },
  { name: 'ライティングダクト', examples: ['125 V 20 A のライティングダクト'] },
  {
    name: 'ネオン変圧器，ベル用変圧器',
    within: '500 V・A 以下',
    examples: ['一次 100 V，150 V・A のネオン変圧器'],
  },
  {
    name: '換気扇，電気冷蔵庫，電気ストーブ，テレビ',
    examples: ['100 V 20 W の換気扇', '100 V 150 W の電気冷蔵庫', '100 V 800 W の電気ストーブ'],
  },
  {
    name: '蛍光ランプ，LED ランプ',
    examples: ['消費電力 20 W の蛍光ランプ', '100 V 8 W の電球形 LED ランプ'],
  },
  { name: 'リチウムイオン蓄電池', examples: ['携帯機器用のリチウムイオン蓄電池'] },
];
