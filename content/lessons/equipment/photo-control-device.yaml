keywords: [じどうてんめつき, ねっせんしきじどうすいっち, じんかんせんさ, たいむすいっち, ちょうこうき, ちえんすいっち, りもこんりれー, りもこんへんあつき, りもこんとらんす, せれくたすいっち, かんべつ]
note:
  rule: |
    自動のスイッチは，**何に反応するか**と，それを受ける部分で見分ける。
    リモコン配線は，**変圧器・スイッチ・リレー**の三つで一組になる。リレーは電磁石で動くスイッチ，変圧器は電圧を変える機器である。
    変圧器は二次側（出口）の電圧で見分ける。24 V はリモコン用，10 V 前後はチャイム用，kV はネオン用。
  tables:
    - head: [器具, きっかけ, 目印]
      rows:
        - [自動点滅器, 周囲の明るさ, 乳白色の窓]
        - [熱線式自動スイッチ, 人の動き, 曲面のレンズ]
        - [タイムスイッチ, 時刻, 24 時間の目盛]
        - [遅延スイッチ, 切ってからの時間, 遅れ機構]
  figures: [fig_remote_control_parts]
  items: &family
    - pic_photo_switch
    - pic_switch_motion
    - pic_time_switch
    - pic_switch_delay
    - pic_dimmer
    - pic_remote_switch
    - pic_remote_selector
    - pic_remote_transformer
    - pic_remote_relay_single
    - pic_remote_relay_double
    - pic_chime_transformer
    - pic_neon_transformer
    - pic_ballast
  why: リモコン配線では，照明の電流を入り切りするのは分電盤のリレーで，壁のスイッチには 24 V の信号しか流れない。そのため，細い電線で，多くの照明を離れた場所から操作できる。
  example: 細長い黒い器具に青と赤の端子があれば，リモコンリレーである。主回路側（照明をつなぐ側）の端子が四つなら，電線 2 本を同時に切る両切で，200 V の回路に使う。
  trap: 自動点滅器と熱線式自動スイッチは，どちらにも乳白色の部分がある。屋外用のケースに滑らかな窓なら自動点滅器，取付枠に区切りのあるレンズなら熱線式である。
  source: &source 電気技術者試験センター 公表問題・解答（2022年下期午後，2023年上期午前，2024年上期）
quizzes:
  - id: garden-light
    stem: 庭園灯を，季節にかかわらず日没の暗さに合わせて点灯させたい。使用する器具として，最も適切なものは。
    choices:
      - { image: pic_photo_switch, correct: true, reason: 乳白色の窓で周囲の明るさをとらえ，暗くなると点灯させる。 }
      - { image: pic_time_switch, reason: 決めた時刻に動作するので，季節で変わる日没には合わない。 }
      - { image: pic_dimmer, reason: 手で明るさを調節する器具で，自動では点灯しない。 }
      - { image: pic_remote_switch, reason: 手で押してリモコンリレーを動かす器具で，明るさには反応しない。 }
    point: 周囲の明るさで点滅するのは，自動点滅器である。
    remember: &triggers 明るさは自動点滅器，人は熱線式自動スイッチ，時刻はタイムスイッチ。
    source: *source
  - id: corridor-light
    stem: 廊下の照明を，人が通るときだけ，手を触れずに点灯させたい。使用する器具として，最も適切なものは。
    choices:
      - { image: pic_switch_motion, correct: true, reason: 人の体が出す熱線（赤外線）をレンズで集めて，動きを検知する。 }
      - { image: pic_photo_switch, reason: 暗い間は，人がいなくても点灯し続ける。 }
      - { image: pic_switch_delay, reason: 消えるのが遅れるスイッチで，点灯させるには手で押す。 }
      - { image: pic_dimmer, reason: 丸い部分は明るさを調節するつまみで，レンズではない。 }
    point: 人の動きで点滅するのは，熱線式自動スイッチである。
    remember: *triggers
    source: *source
  - id: remote-set
    stem: 照明のリモコン配線を構成する器具として，使用されることのないものは。
    choices:
      - { image: pic_neon_transformer, correct: true, reason: ネオン管用の高電圧をつくる変圧器で，リモコン配線には使わない。 }
      - { image: pic_remote_transformer, reason: 操作回路の 24 V をつくるのに使う。 }
      - { image: pic_remote_relay_single, reason: 信号を受けて照明の回路を開閉するのに使う。 }
      - { image: pic_remote_switch, reason: リレーへ入り切りの信号を送るのに使う。 }
      - { image: pic_remote_selector, reason: 多数のリレーを 1 箇所で操作するのに使う。 }
    point: リモコン配線の操作回路は 24 V で，高電圧は使わない。
    remember: リモコン配線は，変圧器・スイッチ・リレーの三つで一組。
    explanationImage: fig_remote_control_parts
    source: *source
items: *family
