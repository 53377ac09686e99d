family: 合成樹脂管と附属品
items:
  - id: pic_ve_conduit
    name: 硬質ポリ塩化ビニル電線管（VE管）
    aliases: [こうしつぽりえんかびにるでんせんかん, ぶいいーかん, 硬質塩化ビニル電線管, 塩ビ管]
    use: 加熱して曲げる硬い樹脂の管で，合成樹脂管工事に用いる。
    look: 金属の光沢がなく，表面が滑らかで肉の厚い灰色のまっすぐな管
    clue: 灰色で波がなく，金属管より肉が厚い。手では曲がらない。
    lookAlikes: [pic_threadless_conduit, pic_pf_conduit, pic_fep_conduit, pic_threaded_conduit]
  - id: pic_pf_conduit
    name: 合成樹脂製可とう電線管（PF管）
    aliases: [ごうせいじゅしせいかとうでんせんかん, ぴーえふかん]
    use: 手で曲げられる自己消火性の樹脂の管で，屋内の露出配管や隠ぺい配管に用いる。
    look: 細かい波が並び，緩く曲がったアイボリー色の管
    clue: 細かい波のある樹脂の管で，色はアイボリーや灰色が多い。
    lookAlikes: [pic_cd_conduit, pic_flexible_metal_conduit, pic_fep_conduit, pic_ve_conduit]
  - id: pic_cd_conduit
    name: CD管
    aliases: [しーでぃーかん]
    use: 自己消火性のない樹脂の管で，建物のコンクリートに直接埋め込む配管に用いる。
    look: 細かい波が並び，緩く曲がったオレンジ色の管
    clue: 形はPF管と同じで，区別のためにオレンジ色をしている。
    lookAlikes: [pic_pf_conduit, pic_fep_conduit, pic_flexible_metal_conduit, pic_ve_conduit]
  - id: pic_fep_conduit
    name: 波付硬質合成樹脂管（FEP）
    aliases: [なみつきこうしつごうせいじゅしかん, えふいーぴー, FEP管]
    use: 地中埋設用に作られた太い管で，土の中を通るケーブルの保護に用いる。
    look: 大きならせんの波が付いた，黒く太い管
    clue: 黒くて太く，波が大きならせんになっている。
    lookAlikes: [pic_pf_conduit, pic_cd_conduit, pic_flexible_metal_conduit, pic_ve_conduit]
  - id: pic_ts_coupling
    name: TSカップリング
    aliases: [てぃーえすかっぷりんぐ, VE管用カップリング]
    use: 硬質ポリ塩化ビニル電線管（VE管）どうしをつなぐのに用いる。
    look: 中央が少しくびれた，ねじのない滑らかな灰色の筒
    clue: 灰色の滑らかな樹脂の筒で，中央がくびれる。ねじも爪もない。
    lookAlikes: [pic_pf_coupling, pic_ve_box_connector, pic_threadless_coupling, pic_threaded_coupling]
  - id: pic_ve_box_connector
    name: 2号コネクタ
    aliases: [にごうこねくた, 2号ボックスコネクタ, VE管用ボックスコネクタ]
    use: 硬質ポリ塩化ビニル電線管（VE管）をボックスに接続するのに用いる。
    look: 八角のつばが付いた灰色の筒と，そこへねじ込む短い部品
    clue: 灰色の滑らかな筒に，ボックスの内側からつば付きの部品をねじ込む。
    lookAlikes: [pic_ts_coupling, pic_pf_box_connector, pic_threadless_box_connector, pic_fep_connector]
  - id: pic_pf_coupling
    name: PF管用カップリング
    aliases: [ぴーえふかんようかっぷりんぐ, 合成樹脂製可とう電線管用カップリング]
    use: 合成樹脂製可とう電線管（PF管）どうしをつなぐのに用いる。
    look: 両端に滑り止めの付いた輪があり，口の中に爪が並ぶアイボリー色の筒
    clue: 両端が同じ形の太い輪で，口の中に管の波をつかむ爪が並ぶ。
    lookAlikes: [pic_pf_box_connector, pic_ts_coupling, pic_combination_coupling, pic_threadless_coupling]
  - id: pic_pf_box_connector
    name: PF管用ボックスコネクタ
    aliases: [ぴーえふかんようぼっくすこねくた, 合成樹脂製可とう電線管用コネクタ]
    use: 合成樹脂製可とう電線管（PF管）をボックスに接続するのに用いる。
    look: 一方の口の中に爪が並び，反対側のおねじにナットが付いたアイボリー色の筒
    clue: 爪の並ぶ口は片側だけで，反対側はおねじとナットになっている。
    lookAlikes: [pic_pf_coupling, pic_ve_box_connector, pic_flexible_box_connector, pic_fep_connector]
  - id: pic_fep_connector
    name: FEP用ボックスコネクタ
    aliases: [えふいーぴーようぼっくすこねくた, 波付硬質合成樹脂管用コネクタ]
    use: 波付硬質合成樹脂管（FEP）をボックスに接続するのに用いる。
    look: 胴に大きならせんの波があり，口の側に突起付きの締付け輪がある黒く太い筒
    clue: 黒くて太く，胴に管と同じ大きならせんの波がある。
    lookAlikes: [pic_pf_box_connector, pic_flexible_box_connector, pic_ve_box_connector, pic_threadless_box_connector]
