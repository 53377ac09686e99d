family: 線ぴ・支持材・屋外の材料
items:
  - id: pic_metal_raceway
    name: 1種金属製線ぴ
    aliases: [いっしゅきんぞくせいせんぴ, メタルモール]
    use: 壁に沿わせる絶縁電線を，目立たないように覆うのに用いる。
    look: ねじ穴のある浅い金属の台に，丸みのある塗装したふたをかぶせた細長いもの
    clue: 浅いベースに丸みのあるキャップをかぶせる。薄く，中に導体はない。
    lookAlikes: [pic_metal_raceway_type2, pic_lighting_duct, pic_cable_rack, pic_trough]
  - id: pic_metal_raceway_type2
    name: 2種金属製線ぴ
    aliases: [にしゅきんぞくせいせんぴ, レースウェイ]
    use: 天井からつり下げ，中に絶縁電線を通して照明器具を並べるのに用いる。
    look: 縁が内側へ折り返された，深いコの字形の銀色のといと平らなふた
    clue: 深いコの字形で縁が内側へ折り返してあり，中に導体はない。
    lookAlikes: [pic_metal_raceway, pic_lighting_duct, pic_cable_rack, pic_trough]
  - id: pic_lighting_duct
    name: ライティングダクト
    aliases: [らいてぃんぐだくと, ダクトレール, 配線ダクト]
    use: 内蔵の導体から給電し，照明器具を好きな位置に付け替えるのに用いる。
    look: 全長に溝が開き，内側の左右に銅の帯が通っている白いレール
    clue: 全長に開口があり，内側の左右に銅の導体が通っている。
    lookAlikes: [pic_metal_raceway_type2, pic_metal_raceway, pic_cable_rack]
  - id: pic_cable_rack
    name: ケーブルラック
    aliases: [けーぶるらっく]
    use: 多数のケーブルを上に並べて載せ，支持するのに用いる。
    look: 2本の長い金属のけたの間に，横木を等間隔に渡したもの
    clue: 幅の広いはしご形をしている。
    lookAlikes: [pic_metal_raceway_type2, pic_lighting_duct, pic_trough, pic_metal_raceway]
  - id: pic_saddle
    name: サドル
    aliases: [さどる, 両サドル]
    use: 金属管などを，壁や天井の面にねじ止めして固定するのに用いる。
    look: 半円に曲げた金属の帯の両側に，ねじ穴のある足が付いたもの
    clue: Ω 形の薄い金属の帯で，両足にねじ穴がある。
    lookAlikes: [pic_staple, pic_conduit_clamp, pic_crimp_terminal, pic_ring_reducer]
  - id: pic_pf_saddle
    name: PF管用サドル
    aliases: [ぴーえふかんようさどる, 樹脂サドル]
    use: 合成樹脂製可とう電線管（PF管）を，壁や天井の面に固定するのに用いる。
    look: 肉の厚いアイボリー色のアーチの両側に，ねじ穴のある足が付いたもの
    clue: 肉の厚い樹脂の Ω 形で，色はPF管に合わせてある。
    lookAlikes: [pic_staple, pic_conduit_clamp, pic_pf_coupling, pic_pf_box_connector]
  - id: pic_staple
    name: ステープル
    aliases: [すてーぷる, ステップル, 絶縁ステープル]
    use: 木の柱やはりに打ち込んで，VVFケーブルを固定するのに用いる。
    look: 両足の先がとがり，内側に白い当て物が付いたコの字形のくぎが2個
    clue: 先のとがったコの字形のくぎで，ねじ穴はない。
    lookAlikes: [pic_saddle, pic_pf_saddle, pic_conduit_clamp]
  - id: pic_conduit_clamp
    name: 管支持金具（鉄骨用）
    aliases: [かんしじかなぐ, パイラック]
    use: 鉄骨の縁をはさんで締め付け，金属管を支持するのに用いる。
    look: ぎざぎざの歯とボルトのあるコの字形の金具に，丸いバンドが付いたもの
    clue: 鉄骨をかむ歯とボルトがあり，管を抱くクリップが付く。
    lookAlikes: [pic_saddle, pic_staple, pic_dead_end_insulator, pic_universal]
  - id: pic_trough
    name: トラフ
    aliases: [とらふ, コンクリートトラフ]
    use: 地中に直接埋設するケーブルを収めて，防護するのに用いる。
    look: 厚いふたが載った，石のような肌の U 字形の溝
    clue: 肉の厚いコンクリートの U 字溝で，ふたを載せる。
    lookAlikes: [pic_metal_raceway_type2, pic_cable_rack, pic_burial_marker_sheet, pic_metal_raceway]
  - id: pic_burial_marker_sheet
    name: 埋設標識シート
    aliases: [まいせつひょうしきしーと, 埋設シート, ケーブル標識シート]
    use: 地面を掘る人に，下にケーブルがあると知らせるのに用いる。
    look: 赤い字で注意書きが印刷された，オレンジ色の幅の広い帯
    clue: オレンジ色の薄い帯に，赤い注意書きがある。
    lookAlikes: [pic_trough, pic_insulating_tape, pic_fep_conduit, pic_earth_rod]
  - id: pic_dead_end_insulator
    name: 引留がいし
    aliases: [ひきとめがいし, 引き留めがいし, 多溝がいし, 碍子]
    use: 引込用ビニル絶縁電線（DV）を，建物の取付点で引き留めるのに用いる。
    look: 溝のある白い磁器に，U 字形の金具をボルトで通したもの
    clue: 溝のある白い磁器に，フックへ掛ける金具が付く。
    lookAlikes: [pic_knob_insulator, pic_entrance_cap, pic_conduit_clamp]
  - id: pic_knob_insulator
    name: ノップがいし
    aliases: [のっぷがいし, ノブがいし, 碍子]
    use: がいし引き工事で，屋内の絶縁電線を造営材から離して支持するのに用いる。
    look: 上部に溝が1本あり，中心に穴が通った白い磁器の円柱と木ねじ
    clue: 溝が1本の白い磁器の円柱で，中心の穴に木ねじを通して留める。
    lookAlikes: [pic_dead_end_insulator, pic_insulating_bushing, pic_staple, pic_entrance_cap]
  - id: pic_earth_rod
    name: 接地棒
    aliases: [せっちぼう, アース棒, 接地極]
    use: 地面に打ち込んで，接地工事の接地極として用いる。
    look: 先がとがり，頭の近くから緑色の線が出ている銅色の長い棒
    clue: 先のとがった銅色の棒で，接地線をつなぐリード線が付く。
    lookAlikes: [pic_threadless_conduit, pic_staple, pic_dead_end_insulator, pic_burial_marker_sheet]
