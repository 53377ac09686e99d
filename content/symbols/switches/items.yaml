family: スイッチの図記号
items:
  - id: sym_switch
    name: 一般形点滅器（単極）
    aliases: [たんきょくすいっち, てんめつき, 単極スイッチ, 片切スイッチ, タンブラスイッチ]
    use: 電線 1 本を入り切りして，1 箇所で点滅する。
    look: 文字の付かない，小さな黒丸
    clue: 傍記のない黒丸。片仮名は，対応する器具を示すだけである。
    lookAlikes: [sym_switch_two_pole, sym_switch_three_way, sym_pilot_lamp, sym_dimmer]
    objects: [pic_switch_single_pole]

  - id: sym_switch_wide
    name: ワイドハンドル形点滅器
    aliases: [わいどはんどるがたてんめつき, ワイドスイッチ]
    use: 幅の広い押し板で，照明を点滅する。
    look: 小さな黒いひし形
    clue: ひし形はワイドハンドル形，黒丸は一般形。
    lookAlikes: [sym_switch, sym_dimmer, sym_dimmer_wide, sym_remote_relay]

  - id: sym_switch_two_pole
    name: 2極スイッチ
    aliases: [にきょくすいっち, 両切スイッチ, りょうぎり, 2P]
    use: 200 V の機器などへの電線 2 本を，同時に入り切りする。
    look: 黒丸の横に 2P の文字
    clue: 2P は 2 極（Pole）。P だけならプルスイッチである。
    lookAlikes: [sym_switch_three_way, sym_switch_four_way, sym_switch_pull, sym_switch]
    objects: [pic_switch_two_pole]

  - id: sym_switch_three_way
    name: 3路スイッチ
    aliases: [さんろすいっち]
    use: 2 個を組にして，階段の上と下など 2 箇所で点滅する。
    look: 黒丸の横に 3 の数字
    clue: 傍記の 3。同じ片仮名のものが必ず 2 個ある。
    lookAlikes: [sym_switch_four_way, sym_switch_two_pole, sym_switch, sym_switch_delay]
    objects: [pic_switch_three_way]

  - id: sym_switch_four_way
    name: 4路スイッチ
    aliases: [よんろすいっち]
    use: 2 個の 3 路の間に入れて，3 箇所以上で点滅する。
    look: 黒丸の横に 4 の数字
    clue: 傍記の 4。同じ片仮名の 3 路が 2 個ある。
    lookAlikes: [sym_switch_three_way, sym_switch_two_pole, sym_switch, sym_switch_delay]
    objects: [pic_switch_four_way]

  - id: sym_switch_locator_lamp
    name: 位置表示灯内蔵スイッチ
    aliases: [いちひょうじとうないぞうすいっち, ほたるスイッチ]
    use: 切のときに光って，暗い所でスイッチの場所を知らせる。
    look: 黒丸の横に H の文字
    clue: H は「ほたる」と覚える。切で光る。
    lookAlikes: [sym_switch_pilot_lamp, sym_switch_delay, sym_switch_motion, sym_switch_pull]
    objects: [pic_switch_locator_lamp]

  - id: sym_switch_pilot_lamp
    name: 確認表示灯内蔵スイッチ
    aliases: [かくにんひょうじとうないぞうすいっち, パイロットスイッチ]
    use: 入のときに光って，換気扇などの運転を知らせる。
    look: 黒丸の横に L の文字
    clue: L は「負荷（Load）が動くと光る」と覚える。
    lookAlikes: [sym_switch_locator_lamp, sym_switch_delay, sym_switch_motion, sym_switch_timer]
    objects: [pic_switch_pilot_lamp]

  - id: sym_switch_delay
    name: 遅延スイッチ
    aliases: [ちえんすいっち, 遅れスイッチ]
    use: 切にしてから少し後に，換気扇などを止める。
    look: 黒丸の横に D の文字
    clue: D は遅れ（Delay）。
    lookAlikes: [sym_switch_timer, sym_switch_motion, sym_dimmer, sym_switch_locator_lamp]
    objects: [pic_switch_delay]

  - id: sym_switch_timer
    name: タイマ付スイッチ
    aliases: [たいまつきすいっち]
    use: 合わせた時間がたつと，自動的に切れる。
    look: 黒丸の横に T の文字
    clue: 黒丸の T は Timer。コンセントの T は引掛形である。
    lookAlikes: [sym_switch_delay, sym_switch_motion, sym_photo_switch, sym_switch_pull]

  - id: sym_switch_pull
    name: プルスイッチ
    aliases: [ぷるすいっち, 引きひも]
    use: ひもを引いて点滅する。
    look: 黒丸の横に P の文字
    clue: P は引く（Pull）。黒丸を円で囲むと圧力スイッチになる。
    lookAlikes: [sym_pressure_switch, sym_switch_two_pole, sym_remote_switch, sym_switch_weatherproof]

  - id: sym_switch_weatherproof
    name: 防雨形スイッチ
    aliases: [ぼううがたすいっち, 防水スイッチ]
    use: 雨のかかる屋外で，照明などを点滅する。
    look: 黒丸の横に WP の文字
    clue: WP は Water Proof で，防雨形と読む。
    lookAlikes: [sym_switch_pull, sym_switch_wide, sym_switch_two_pole, sym_photo_switch]
    objects: [pic_switch_weatherproof]

  - id: sym_switch_motion
    name: 熱線式自動スイッチ
    aliases: [ねっせんしきじどうすいっち, 人感センサ]
    use: 人の体が出す赤外線を捉えて，照明を自動的に点灯する。
    look: 黒丸の横に RAS の文字
    clue: RAS は人に反応する。明るさに反応するのは A である。
    lookAlikes: [sym_photo_switch, sym_remote_switch, sym_switch_delay, sym_switch_timer]
    objects: [pic_switch_motion]

  - id: sym_photo_switch
    name: 自動点滅器
    aliases: [じどうてんめつき, EEスイッチ]
    use: 周りが暗くなると，屋外灯を自動的に点灯する。
    look: 黒丸の横に A(3A) の文字
    clue: A は自動（Automatic）。かっこの中は定格電流である。
    lookAlikes: [sym_switch_motion, sym_switch_timer, sym_remote_switch, sym_switch_delay]
    objects: [pic_photo_switch]

  - id: sym_dimmer
    name: 調光器（一般形）
    aliases: [ちょうこうき, ライトコントロール]
    use: 照明の明るさを変える。
    look: 黒丸を，右上向きの矢印が貫く
    clue: 矢印は「変えられる」の印。白丸なら立上りである。
    lookAlikes: [sym_dimmer_wide, sym_switch_wide, sym_riser_up, sym_switch]
    objects: [pic_dimmer]

  - id: sym_dimmer_wide
    name: 調光器（ワイド形）
    aliases: [ちょうこうき, わいどがた]
    use: 幅の広い押し板を備え，照明の明るさを変える。
    look: 黒いひし形を，右上向きの矢印が貫く
    clue: ワイド形のひし形に，調光の矢印が付く。
    lookAlikes: [sym_dimmer, sym_switch_wide, sym_riser_up, sym_switch]

  - id: sym_pilot_lamp
    name: 確認表示灯（別置）
    aliases: [かくにんひょうじとう, パイロットランプ]
    use: スイッチの隣で光って，負荷や電源の状態を知らせる。
    look: 小さな白丸
    clue: スイッチの黒丸と同じ大きさの白丸で，その隣に描く。
    lookAlikes: [sym_switch, sym_switch_locator_lamp, sym_exit_sign, sym_push_button]
    objects: [pic_pilot_lamp]
