family: 電線の接続材料
items:
  - id: pic_ring_sleeve
    name: リングスリーブ（E形）
    aliases: [りんぐすりーぶ, Eスリーブ, 終端重合せ用スリーブ]
    use: 電線の先端をそろえて通し，柄が黄色の工具で圧着する終端接続に用いる。
    look: 片方の端がラッパのように広がった，薄い銀色の小さな筒が大小3個
    clue: 薄い筒で，片方の端だけがラッパ状に広がる。小・中・大がある。
    lookAlikes: [pic_p_sleeve, pic_crimp_terminal, pic_push_in_connector]
  - id: pic_push_in_connector
    name: 差込形コネクタ
    aliases: [さしこみがたこねくた, 差し込みコネクタ]
    use: 心線を差し込むだけで，圧着せずに電線相互を接続するのに用いる。
    look: 丸い穴が横に並び，中の金具が透けて見える色付きの小さな樹脂の箱
    clue: 透明な樹脂の箱に，つなぐ電線の本数だけ穴が並ぶ。
    lookAlikes: [pic_ring_sleeve, pic_crimp_terminal, pic_p_sleeve, pic_vvf_joint_box]
  - id: pic_p_sleeve
    name: 裸圧着スリーブ（P形）
    aliases: [はだかあっちゃくすりーぶ, Pスリーブ, 銅線用裸圧着スリーブ, 直線重合せ用スリーブ]
    use: 電線を筒の中で重ね，裸圧着端子用の工具で圧着して電線相互をつなぐのに用いる。
    look: 端の広がりがない，肉の厚い銀色の短い筒
    clue: 肉の厚い短い筒で，端の広がりも内側のねじもない。
    lookAlikes: [pic_ring_sleeve, pic_crimp_terminal, pic_threaded_coupling, pic_push_in_connector]
  - id: pic_crimp_terminal
    name: 銅線用裸圧着端子
    aliases: [どうせんようはだかあっちゃくたんし, 丸形端子, R形端子]
    use: 電線の端に圧着し，機器の端子にねじ止めするのに用いる。
    look: 短い筒の先に，丸い穴のあいた平らな板が付いた銀色の金具
    clue: 電線を入れる筒の先に，ねじを通す穴のあいた板が付く。
    lookAlikes: [pic_p_sleeve, pic_ring_sleeve, pic_push_in_connector]
  - id: pic_insulating_tape
    name: 絶縁テープ
    aliases: [ぜつえんてーぷ, ビニルテープ, ビニールテープ]
    use: 電線の接続部分に巻いて，絶縁するのに用いる。
    look: 白い芯に巻かれた，つやのある黒い帯
    clue: 薄い帯を芯に巻いたもので，黒色が多い。
    lookAlikes: [pic_rubber_bushing, pic_insulating_bushing, pic_burial_marker_sheet]
