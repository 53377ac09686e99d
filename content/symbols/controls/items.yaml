family: 動力・リモコン機器の図記号
items:
  - id: sym_motor
    name: 電動機
    aliases: [でんどうき, モータ]
    use: ポンプや機械を回す。
    look: 円の中に M の文字
    clue: M は Motor。そばに出力［kW］を書く。
    lookAlikes: [sym_heater, sym_transformer, sym_capacitor, sym_fan]

  - id: sym_capacitor
    name: 低圧進相コンデンサ
    aliases: [ていあつしんそうこんでんさ]
    use: 電動機と並列につないで，力率を改善する。
    look: 四角の中に，向かい合う 2 枚の板
    clue: 2 枚の電極が向かい合う形。
    lookAlikes: [sym_motor, sym_earth_terminal, sym_transformer, sym_motor_breaker]
    objects: [pic_capacitor]

  - id: sym_magnetic_starter
    name: 電磁開閉器
    aliases: [でんじかいへいき, マグネットスイッチ]
    use: 制御配線の信号を受けて，電動機の電路を入り切りする。
    look: 四角の中に S の文字。そこから線が，B と書いた二重の丸へ伸びる
    clue: 開閉器の S に，押しボタンなどの制御配線がつながる。
    lookAlikes: [sym_ammeter_switch, sym_motor_breaker, sym_capacitor, sym_time_switch]
    objects: [pic_magnetic_starter]

  - id: sym_starter_button
    name: 電磁開閉器用押しボタン
    aliases: [でんじかいへいきようおしぼたん]
    use: ON と OFF のボタンで，電動機を運転したり止めたりする。
    look: 黒丸を円で囲み，横に B の文字
    clue: B は Button。
    lookAlikes: [sym_pressure_switch, sym_float_switch, sym_level_electrode]
    objects: [pic_starter_push_button]

  - id: sym_starter_button_lamp
    name: 確認表示灯付電磁開閉器用押しボタン
    aliases: [かくにんひょうじとうつきでんじかいへいきようおしぼたん]
    use: 電動機を運転したり止めたりし，運転中はランプで知らせる。
    look: 黒丸を円で囲み，横に BL の文字
    clue: ボタンの B に，確認表示灯の L が付く。
    lookAlikes: [sym_pressure_switch, sym_float_switch, sym_level_electrode, sym_switch_pilot_lamp]

  - id: sym_pressure_switch
    name: 圧力スイッチ
    aliases: [あつりょくすいっち]
    use: 水や空気の圧力に応じて，ポンプなどを動かす。
    look: 黒丸を円で囲み，横に P の文字
    clue: P は圧力（Pressure）。囲む円がなければプルスイッチである。
    lookAlikes: [sym_float_switch, sym_level_electrode, sym_starter_button, sym_switch_pull]

  - id: sym_float_switch
    name: フロートスイッチ
    aliases: [ふろーとすいっち]
    use: 浮きの上下で水位を捉えて，ポンプを動かす。
    look: 黒丸を円で囲み，横に F の文字
    clue: F は浮き（Float）。
    lookAlikes: [sym_level_electrode, sym_pressure_switch, sym_starter_button]
    objects: [pic_float_switch]

  - id: sym_level_electrode
    name: フロートレススイッチ電極
    aliases: [ふろーとれすすいっちでんきょく, 電極棒]
    use: 水に触れる電極で水位を捉えて，ポンプを動かす。
    look: 黒丸を円で囲み，横に LF3 の文字
    clue: LF は浮きのない方式。数字は電極の本数である。
    lookAlikes: [sym_float_switch, sym_pressure_switch, sym_starter_button, sym_starter_button_lamp]
    objects: [pic_level_electrode]

  - id: sym_remote_switch
    name: リモコンスイッチ
    aliases: [りもこんすいっち]
    use: 低い電圧の信号でリレーを動かし，離れた照明を点滅する。
    look: 黒丸の横に R の文字
    clue: 黒丸の R は Remote。
    lookAlikes: [sym_remote_relay, sym_remote_transformer, sym_switch_motion, sym_switch_delay]
    objects: [pic_remote_switch]

  - id: sym_remote_selector
    name: リモコンセレクタスイッチ
    aliases: [りもこんせれくたすいっち]
    use: 多くの照明回路を，1 箇所でまとめて点滅する。
    look: 円を 3 本の線で 6 等分し，横に 4 の数字
    clue: 6 等分した円。数字は点滅する回路の数である。
    lookAlikes: [sym_remote_relay, sym_remote_transformer, sym_vvf_box, sym_fan]
    objects: [pic_remote_selector]

  - id: sym_remote_relay
    name: リモコンリレー
    aliases: [りもこんりれー]
    use: リモコンスイッチの信号で，照明の電路を入り切りする。
    look: 黒い三角が一つ
    clue: 黒い三角。200 V の回路には両切のものを使う。
    lookAlikes: [sym_remote_selector, sym_remote_transformer, sym_remote_switch, sym_switch_wide]
    objects: [pic_remote_relay_single, pic_remote_relay_double]

  - id: sym_remote_relay_bank
    name: リモコンリレー（集合）
    aliases: [りもこんりれー, しゅうごう]
    use: 盤の中に並べた多数のリレーで，照明の電路を入り切りする。
    look: 長方形の中に黒い三角が三つ並び，横に 4 の数字
    clue: 三角はいつも三つ。リレーの数は傍記の数字で読む。
    lookAlikes: [sym_remote_selector, sym_remote_transformer, sym_control_board, sym_panelboard]
    objects: [pic_remote_relay_single, pic_remote_relay_double]

  - id: sym_remote_transformer
    name: リモコン変圧器
    aliases: [りもこんへんあつき, リモコントランス]
    use: リモコン回路の電源の 24 V をつくる。
    look: 円の中に T，横に R の文字
    clue: 変圧器の T に，リモコンの R を添える。
    lookAlikes: [sym_bell_transformer, sym_neon_transformer, sym_remote_relay, sym_remote_switch]
    objects: [pic_remote_transformer]
