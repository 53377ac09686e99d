keywords: [かんべつ, しょうめいきぐ, そけっと, ぼうすい, あんていき, てんとうかん, ねおんへんあつき, ひっかけしーりんぐ, ゆうどうとう, かんきせん, レセップ, グローランプ, ダウンライト]
note:
  rule: |
    ソケット（電球をねじ込む受口）は，**本体から何が出ているか**で見分ける。
    照明器具は取付け方で名前が決まる。つり下げればペンダント，天井にじかに付ければシーリング，埋め込めばダウンライトである。
    蛍光灯とネオン管は，管の中の気体に電流を流す放電で光るので，専用の部品が要る。
  tables:
    - head: [器具, 目印]
      rows:
        - [線付防水ソケット, 2 本の線が直接出る]
        - [キーソケット, 横につまみ]
        - [プルソケット, 引きひもや鎖]
        - [ランプレセプタクル, 平らな台と端子ねじ]
        - [引掛シーリング, 弧状の穴が 2 個]
    - head: [部品, 働き]
      rows:
        - [点灯管, 蛍光灯の放電を始動させる]
        - [安定器, 蛍光灯の放電を安定させる]
        - [ネオン変圧器, ネオン管に高い電圧を加える]
  items: &family
    - pic_waterproof_socket
    - pic_key_socket
    - pic_pull_socket
    - pic_lamp_receptacle
    - pic_ceiling_rose_square
    - pic_ceiling_rose_round
    - pic_glow_starter
    - pic_ballast
    - pic_neon_transformer
    - pic_pendant
    - pic_chandelier
    - pic_ceiling_light
    - pic_downlight
    - pic_wall_light
    - pic_fluorescent_fixture
    - pic_fluorescent_pull_switch
    - pic_exit_sign
    - pic_ventilation_fan
    - pic_ceiling_vent_fan
  why: 放電は，いったん始まると電流が増え続けてランプを壊す。そこで安定器のコイルを直列に入れて，電流を抑える。
  example: 黒い受口から白と黒の線が出ていて，つまみもひももなければ，線付防水ソケットである。工事現場など，屋外の臨時の照明に使う。
  trap: 安定器の役目は放電の安定で，力率の改善や雑音の防止はコンデンサの役目である。引掛シーリングは照明器具をつなぐ接続器で，それ自体は光らない。
  source: 電気技術者試験センター 公表問題・解答（2021年下期，2023年下期，2024年上期）
quizzes:
  - id: ballast-job
    stem: 蛍光灯の回路で，図の器具が受けもつ働きは。
    image: pic_ballast
    choices:
      - text: 放電を安定させる。
        correct: true
        reason: 安定器のコイルが，ランプの電流が増えすぎるのを抑える。
      - text: 電波の雑音を吸収する。
        reason: 点灯管と並列に入れる，雑音防止用のコンデンサの働きである。
      - text: 周囲が暗くなると点灯させる。
        reason: 光を感じる窓をもつ，自動点滅器の働きである。
      - text: 漏電を検出して電路を切る。
        reason: テストボタンをもつ，漏電遮断器の働きである。
    point: 細長いケースにランプの結線図がある器具は，蛍光灯用の安定器である。
    remember: 始動は点灯管，安定は安定器，雑音防止はコンデンサ。
    source: 電気技術者試験センター 公表問題・解答（2021年下期）
items: *family
