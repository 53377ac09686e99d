keywords: [しんそうこんでんさ, でんじかいへいき, でんじせっしょくき, ねつどうけいでんき, さーまるりれー, まぐねっとすいっち, てもとかいへいき, ふろーとすいっち, かふか, かんべつ]
note:
  rule: |
    **電磁開閉器**は，電磁石で主回路（電動機の電流が通る回路）を開閉する**電磁接触器**と，過負荷（荷が重すぎて電流が増えた状態）を検出する**熱動継電器**を組み合わせたものである。
    **低圧進相コンデンサ**は，力率（送った電気が仕事に使われる割合）を改善する。手元開閉器の負荷側に，電動機と並列につなぐ。
  tables:
    - head: [機器, 目印, 働き]
      rows:
        - [低圧進相コンデンサ, μF の表示, 力率の改善]
        - [電磁接触器, 中央の可動部, 主回路の開閉]
        - [熱動継電器, A のダイヤル, 過負荷の検出]
        - [タイマ, 秒のダイヤル, 時間差の動作]
  figures: [fig_starter_parts, fig_motor_gear_order]
  items: &family
    - pic_capacitor
    - pic_magnetic_starter
    - pic_magnetic_contactor
    - pic_thermal_relay
    - pic_starter_push_button
    - pic_box_switch
    - pic_float_switch
    - pic_level_electrode
    - pic_timer
  why: 電動機は，過負荷が続くと巻線が焼ける。熱動継電器は自分では主回路を切れないので，電磁接触器のコイルの電流を切って電動機を止める。押しボタンや水位のスイッチも，このコイルを入り切りして電動機を動かす。
  example: 上に端子が三つあるケースに「30μF」とあれば，低圧進相コンデンサである。μF（マイクロファラド）は，電気をためる能力の単位である。
  trap: 電磁開閉器は，一部だけを囲んで名称を問われる。ダイヤルのある側なら熱動継電器，ない側なら電磁接触器である。コンデンサには，端子の代わりに電線が出ている形もある。
  source: &source 電気技術者試験センター 公表問題・解答（2020年下期午前，2023年下期午前，2024年下期）
quizzes:
  - id: upper-part
    stem: 図に示す機器のうち，赤い枠で囲んだ部分の名称は。
    image: fig_starter_upper_part
    choices:
      - { text: 電磁接触器, correct: true, reason: 中央に電磁石で動く部分があり，主回路を開閉する。 }
      - { text: 熱動継電器, reason: 熱動継電器は，ダイヤルとリセットボタンのある下側の部分である。 }
      - { text: 配線用遮断器, reason: 配線用遮断器には，手で入り切りするハンドルがある。 }
      - { text: リモコンリレー, reason: リモコンリレーは細長く，青と赤の端子がある。 }
      - { text: 低圧進相コンデンサ, reason: コンデンサには，μF の表示がある。 }
    point: 電磁開閉器のうち，ダイヤルのない側が電磁接触器である。
    remember: &parts 電磁開閉器 ＝ 電磁接触器 ＋ 熱動継電器。
    explanationImage: fig_starter_parts
    source: *source
  - id: lower-part
    stem: 図に示す機器のうち，赤い枠で囲んだ部分の名称は。
    image: fig_starter_lower_part
    choices:
      - { text: 熱動継電器, correct: true, reason: 電流を合わせるダイヤルとリセットボタンがあり，過負荷を検出する。 }
      - { text: 電磁接触器, reason: 電磁接触器は，中央に可動部のある上側の部分である。 }
      - { text: 限時継電器, reason: 限時継電器（タイマ）のダイヤルの目盛は，電流ではなく時間である。 }
      - { text: 零相変流器, reason: 零相変流器は，電線を通す輪の形をしている。 }
      - { text: モータブレーカ, reason: モータブレーカには，手で入り切りするハンドルがある。 }
    point: 電磁開閉器のうち，ダイヤルのある側が熱動継電器である。
    remember: *parts
    explanationImage: fig_starter_parts
    source: *source
  - id: power-factor
    stem: 三相誘導電動機の回路の力率を改善するために，電動機と並列に接続する機器は。
    choices:
      - { image: pic_capacitor, correct: true, reason: μF の表示がある。進んだ電流を流して，電動機の遅れた電流を打ち消す。 }
      - { image: pic_neon_transformer, reason: 表示は μF ではなく kV で，ネオン管の点灯に使う。 }
      - { image: pic_magnetic_starter, reason: 電動機と直列に入れて，運転・停止と過負荷保護に使う。 }
      - { image: pic_motor_breaker, reason: 電動機と直列に入れて，過電流を遮断するのに使う。 }
    point: 力率を改善するのは，低圧進相コンデンサである。
    remember: μF の表示があればコンデンサ。電動機と並列につなぐ。
    explanationImage: fig_motor_gear_order
    source: *source
  - id: thermal-relay-dial
    stem: 図に示す機器のダイヤルで設定するものは。
    image: pic_thermal_relay
    choices:
      - { text: 過負荷を判断する基準の電流, correct: true, reason: 目盛の単位は A で，電動機の定格電流に合わせる。 }
      - { text: 漏電を判断する基準の電流, reason: 漏電火災警報器などで設定する。単位は mA である。 }
      - { text: 通電から接点が動くまでの時間, reason: タイマで設定する。目盛は秒や分である。 }
      - { text: 毎日，電動機の運転を始める時刻, reason: タイムスイッチで設定する。目盛は 24 時間である。 }
    point: 熱動継電器のダイヤルは，過負荷の基準になる電流を決める。
    remember: ダイヤルは単位で見分ける。A は熱動継電器，秒はタイマ。
    source: *source
  - id: what-the-rods-sense
    stem: 図に示す器具で検出するものは。
    image: pic_level_electrode
    choices:
      - { text: 水槽の水位, correct: true, reason: 水面が棒に届くと，棒の間に電流が流れる。 }
      - { text: 給水管の水圧, reason: 水圧は，圧力スイッチで検出する。 }
      - { text: 電動機の過負荷, reason: 過負荷は，熱動継電器で検出する。 }
      - { text: 電路の地絡電流, reason: 地絡電流は，輪の形の零相変流器で検出する。 }
    point: 長さの違う金属棒は，水位を検出するフロートレススイッチ電極である。
    remember: フロートは浮き。浮きを使わないので，フロートレス。
    source: 電気技術者試験センター 公表問題・解答（2025年上期）
  - id: starter-operation
    stem: 電磁開閉器に信号を送り，電動機を手動で運転・停止する器具は。
    choices:
      - { image: pic_starter_push_button, correct: true, reason: ON と OFF のボタンで，電磁接触器のコイルの電流を入り切りする。 }
      - { image: pic_float_switch, reason: 水位に応じて，ポンプを自動で運転・停止する。 }
      - { image: pic_timer, reason: 設定した時間がたつと，自動で接点を動かす。 }
      - { image: pic_capacitor, reason: 力率を改善する機器で，接点をもたない。 }
    point: 電磁開閉器は，電磁開閉器用押しボタンで操作する。
    remember: 押しボタンは信号を送るだけで，主回路は電磁接触器が開閉する。
    explanationImage: fig_motor_gear_order
    source: 電気技術者試験センター 公表問題・解答（2025年上期）
items: *family
