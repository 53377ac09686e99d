family: 制御機器・変圧器
items:
  - id: pic_capacitor
    name: 低圧進相コンデンサ
    aliases: [ていあつしんそうこんでんさ, 進相コンデンサ, 電力用コンデンサ]
    use: 電動機と並列につなぎ，回路の力率を改善するのに用いる。
    look: 上に端子が三つ並ぶ灰色の縦長のケース。表示は 30μF，三相 200V
    clue: 静電容量の単位 μF の表示がある。
    lookAlikes: [pic_neon_transformer, pic_ballast, pic_magnetic_starter, pic_motor_breaker]

  - id: pic_magnetic_starter
    name: 電磁開閉器
    aliases: [でんじかいへいき, マグネットスイッチ]
    use: 押しボタンの信号で電動機を運転・停止し，過負荷のときは自動で止めるのに用いる。
    look: 多数のねじ端子がある機器が上下に二つつながり，下の機器にはダイヤルとボタンがある
    clue: 上の電磁接触器と，ダイヤルのある下の熱動継電器が一体になっている。
    lookAlikes: [pic_mccb_3p, pic_elcb_3p, pic_capacitor, pic_remote_relay_double]

  - id: pic_magnetic_contactor
    name: 電磁接触器
    aliases: [でんじせっしょくき, コンタクタ, MC]
    use: 電磁石の力で接点を動かし，電動機の主回路を開閉するのに用いる。
    look: 上下にねじ端子が並び，中央に黒い四角の可動部がある機器。表示はコイル AC 200V
    clue: 中央に電磁石で動く部分が見え，ハンドルもダイヤルもない。
    lookAlikes: [pic_thermal_relay, pic_elcb_3p, pic_capacitor, pic_leakage_fire_alarm]

  - id: pic_thermal_relay
    name: 熱動継電器
    aliases: [ねつどうけいでんき, サーマルリレー, THR]
    use: 電動機の過負荷を電流による発熱で検出し，電磁接触器を開かせるのに用いる。
    look: 上に銅の棒が 3 本出て，A の目盛のダイヤルと RESET のボタンがある機器
    clue: 電流（A）を合わせるダイヤルと，リセットボタンがある。
    lookAlikes: [pic_magnetic_contactor, pic_timer, pic_leakage_fire_alarm, pic_elcb_3p]

  - id: pic_starter_push_button
    name: 電磁開閉器用押しボタン
    aliases: [でんじかいへいきようおしぼたん, 押しボタンスイッチ]
    use: 手元から制御回路に信号を送り，電動機を運転・停止するのに用いる。
    look: 取付枠に，黒い ON と赤い OFF の四角いボタンが上下に並ぶ
    clue: ON と OFF の押しボタンが別々にある。
    lookAlikes: [pic_remote_switch, pic_switch_weatherproof, pic_dimmer, pic_remote_selector]

  - id: pic_time_switch
    name: タイムスイッチ
    aliases: [たいむすいっち, TS]
    use: 毎日決まった時刻に，照明や電気温水器を入り切りするのに用いる。
    look: 24 までの目盛がある青い円盤に赤と白のつめが付き，下に電源と負荷の端子が並ぶ
    clue: 24 時間の目盛のダイヤルに，入と切の時刻を決めるつめが付く。
    lookAlikes: [pic_watt_hour_meter, pic_photo_switch, pic_remote_transformer, pic_thermal_relay]

  - id: pic_timer
    name: タイマ（限時継電器）
    aliases: [たいまー, げんじけいでんき, TLR]
    use: 制御回路で，通電から設定した秒数がたったときに接点を動かすのに用いる。
    look: 正面に 0 から 60 の目盛と sec の文字，透明なつまみがある小さな箱
    clue: 目盛は時刻ではなく，秒（sec）や分の長さである。
    lookAlikes: [pic_thermal_relay, pic_dimmer, pic_leakage_fire_alarm, pic_watt_hour_meter]

  - id: pic_remote_relay_single
    name: リモコンリレー（片切）
    aliases: [りもこんりれー, かたぎり, 1P]
    use: リモコン配線で，100 V の照明回路の電線 1 本だけを開閉するのに用いる。
    look: 細長い黒い器具。上に青と赤の端子，中央に橙色のレバー，下の主回路側に端子が二つ
    clue: 細長く，操作側に青と赤の端子がある。主回路側の端子は二つ。
    lookAlikes: [pic_remote_relay_double, pic_remote_transformer, pic_mccb_2p1e, pic_time_switch]

  - id: pic_remote_relay_double
    name: リモコンリレー（両切）
    aliases: [りもこんりれー, りょうぎり, 2P]
    use: リモコン配線で，200 V の照明回路の電線 2 本を同時に開閉するのに用いる。
    look: 細長い黒い器具。上に青と赤の端子，中央に橙色のレバー，下の主回路側に端子が四つ
    clue: 細長く，操作側に青と赤の端子がある。主回路側の端子は四つ。
    lookAlikes: [pic_remote_relay_single, pic_remote_transformer, pic_mccb_2p2e, pic_time_switch]

  - id: pic_remote_transformer
    name: リモコン変圧器
    aliases: [りもこんへんあつき, リモコントランス]
    use: 照明用のリレーを操作する低い電圧をつくるのに用いる。
    look: 上下に端子が二つずつある黒い箱。表示は一次 100V，二次 24V，分電盤用
    clue: 分電盤に収まる形で，二次側に 24V の表示がある。レバーはない。
    lookAlikes: [pic_remote_relay_single, pic_remote_relay_double, pic_neon_transformer, pic_time_switch]

  - id: pic_chime_transformer
    name: チャイム用変圧器
    aliases: [ちゃいむようへんあつき, ベル変圧器, ベルトランス, 小形変圧器]
    use: 玄関の呼び鈴などを鳴らす低い電圧をつくるのに用いる。
    look: 電線 2 本とねじ端子二つが付いた小さな箱。表示は一次 100V，二次 8V，4VA
    clue: 手のひらに載る大きさで，二次側の電圧が 8V などと低い。
    lookAlikes: [pic_remote_transformer, pic_neon_transformer, pic_ballast, pic_capacitor]

  - id: pic_neon_transformer
    name: ネオン変圧器
    aliases: [ねおんへんあつき, ネオントランス]
    use: ネオン管を点灯する高電圧をつくるのに用いる。
    look: 二つの白いがいしから太い線が出ている灰色のケース。表示は一次 100V，二次 15kV
    clue: 二次側の電線が白いがいしから出ており，電圧の表示が kV である。
    lookAlikes: [pic_capacitor, pic_ballast, pic_chime_transformer, pic_remote_transformer]

  - id: pic_float_switch
    name: フロートスイッチ
    aliases: [ふろーとすいっち, 浮きスイッチ]
    use: 水面の上下に合わせて動き，ポンプを運転・停止するのに用いる。
    look: おもりの付いたケーブルの先に，青い洋なし形のものが下がる
    clue: ケーブルの先に，洋なし形の浮きが付く。
    lookAlikes: [pic_level_electrode, pic_cord_switch, pic_photo_switch, pic_switch_motion]

  - id: pic_level_electrode
    name: フロートレススイッチ電極
    aliases: [ふろーとれすすいっちでんきょく, 電極棒, でんきょくぼう, LF]
    use: 水が電気を通すことを利用して，水位を知るのに用いる。
    look: 黒い丸形の頭部から，長さの違う細い金属棒が 3 本伸びる
    clue: 保持器から，長さの違う金属棒が何本も伸びる。浮きはない。
    lookAlikes: [pic_float_switch, pic_photo_switch, pic_switch_motion, pic_leakage_fire_alarm]

  - id: pic_ballast
    name: 蛍光灯用安定器
    aliases: [けいこうとうようあんていき, 安定器, バラスト]
    use: 蛍光灯の電流を制限し，放電を安定させるのに用いる。
    look: 電線の出た細長い金属ケース。ラベルに FL40W×1 の文字と管形ランプの結線図
    clue: 細長いケースに，ランプの W 数と結線図の表示がある。
    lookAlikes: [pic_capacitor, pic_neon_transformer, pic_chime_transformer, pic_remote_transformer]

  - id: pic_watt_hour_meter
    name: 電力量計
    aliases: [でんりょくりょうけい, 積算電力計, 電気メータ, Wh]
    use: 使った電力量を積算して測るのに用いる。
    look: 透明なカバーの中に 5 桁の数字と kWh の文字，横向きの円板が見える
    clue: 数字が並ぶ窓と，単位 kWh の表示がある。
    lookAlikes: [pic_time_switch, pic_box_switch, pic_leakage_fire_alarm, pic_timer]
