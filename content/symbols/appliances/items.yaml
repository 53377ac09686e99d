family: 機器・チャイムの図記号
items:
  - id: sym_air_conditioner_indoor
    name: ルームエアコン（屋内ユニット）
    aliases: [るーむえあこん, おくないゆにっと, 室内機, RC]
    use: 部屋の中に付けて，冷風や温風を出す。
    look: 長方形の中に RC，横に I の文字
    clue: RC はルームエアコン，I は屋内（Indoor）。
    lookAlikes: [sym_air_conditioner_outdoor, sym_ceiling_fan, sym_heater, sym_remote_relay]

  - id: sym_air_conditioner_outdoor
    name: ルームエアコン（屋外ユニット）
    aliases: [るーむえあこん, おくがいゆにっと, 室外機, RC]
    use: 建物の外に置いて，外気と熱をやり取りする。
    look: 長方形の中に RC，横に O の文字
    clue: RC はルームエアコン，O は屋外（Outdoor）。
    lookAlikes: [sym_air_conditioner_indoor, sym_ceiling_fan, sym_heater, sym_remote_relay]

  - id: sym_fan
    name: 換気扇（壁付）
    aliases: [かんきせん]
    use: 壁に取り付けて，室内の空気を外へ出す。
    look: 円の中に，横に並ぶ二つの小さな円
    clue: 羽根の形を円で囲む。
    lookAlikes: [sym_ceiling_fan, sym_ceiling_rose_round, sym_motor, sym_remote_selector]
    objects: [pic_ventilation_fan]

  - id: sym_ceiling_fan
    name: 天井付換気扇
    aliases: [てんじょうつきかんきせん, 天井扇]
    use: 天井に埋め込んで，ダクトで空気を外へ出す。
    look: 四角の中に，横に並ぶ二つの小さな円
    clue: 羽根の形を四角で囲むと，天井付になる。
    lookAlikes: [sym_fan, sym_ceiling_rose_square, sym_capacitor, sym_downlight]
    objects: [pic_ceiling_vent_fan]

  - id: sym_heater
    name: 電熱器
    aliases: [でんねつき, ヒータ, 電気温水器]
    use: 電気温水器などのように，電気で熱を出す。
    look: 円の中に H の文字
    clue: 円の中の H は Heater。
    lookAlikes: [sym_motor, sym_transformer, sym_mercury_lamp, sym_switch_locator_lamp]

  - id: sym_transformer
    name: 小形変圧器
    aliases: [こがたへんあつき, トランス]
    use: 電圧を下げて，チャイムなどの小勢力回路に電気を送る。
    look: 円の中に T の文字
    clue: T は Transformer。用途は傍記で示す。
    lookAlikes: [sym_time_switch, sym_heater, sym_motor, sym_switch_timer]

  - id: sym_bell_transformer
    name: ベル変圧器
    aliases: [べるへんあつき, チャイム用変圧器]
    use: ベルやチャイムに使う低い電圧をつくる。
    look: 円の中に T，横に B の文字
    clue: 変圧器の T に，ベルの B を添える。
    lookAlikes: [sym_remote_transformer, sym_neon_transformer, sym_starter_button, sym_breaker]
    objects: [pic_chime_transformer]

  - id: sym_neon_transformer
    name: ネオン変圧器
    aliases: [ねおんへんあつき, ネオントランス]
    use: ネオン管を光らせる高い電圧をつくる。
    look: 円の中に T，横に N の文字
    clue: 変圧器の T に，ネオンの N を添える。
    lookAlikes: [sym_remote_transformer, sym_bell_transformer, sym_sodium_lamp]
    objects: [pic_neon_transformer]

  - id: sym_chime
    name: チャイム
    aliases: [ちゃいむ]
    use: 来客を音で知らせる。
    look: 四角の中に音符
    clue: 四角に音符。
    lookAlikes: [sym_push_button, sym_joint_box, sym_capacitor, sym_ceiling_fan]

  - id: sym_push_button
    name: 押しボタン（チャイム用）
    aliases: [おしぼたん, 呼び鈴]
    use: 玄関先で押して，チャイムを鳴らす。
    look: 四角の中に黒丸
    clue: 黒丸を四角で囲む。円で囲むのは動力の制御用である。
    lookAlikes: [sym_chime, sym_starter_button, sym_joint_box, sym_pressure_switch]
