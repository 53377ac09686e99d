needs: [symbol-luminaire]
keywords: [しょうめいきぐ, かんきせん, ひっかけしーりんぐ, うめこみきぐ, ゆうどうとう, けいこうとう, シャンデリア, ブラケット, ダクトレール]
note:
  rule: |
    照明器具の図記号は，**円の中の文字や線**が取付け方を表す。
    図記号を名称に直し，「つり下げる・天井に直接付ける・埋め込む・壁に付ける」のどれかを実物で確かめる。
  tables:
    - head: [図記号, 器具, 実物の目印]
      rows:
        - [円に横線, ペンダント, コードでつる]
        - [円に CH, シャンデリヤ, 電灯が多数]
        - [円に CL, シーリング, 薄く丸いカバー]
        - [円に DL, 埋込器具, 筒と板ばね]
        - [円の片側が黒, 壁付灯, 縦の台座]
        - [( ) を円か長方形で囲む, 引掛シーリング, 弧の穴が二つ]
        - [細長い長方形, 蛍光灯, 直管。黒丸と P が添えてあれば引きひも付き]
        - [円の中に黒い砂時計, 誘導灯, 緑の表示面]
        - [羽根を円で囲む, 換気扇（壁付）, プロペラ]
        - [羽根を四角で囲む, 天井付換気扇, 格子とダクト口]
        - [破線に LD, ライティングダクト, 溝の中に導体]
  items:
    - pic_pendant
    - pic_chandelier
    - pic_ceiling_light
    - pic_downlight
    - pic_wall_light
    - pic_ceiling_rose_square
    - pic_ceiling_rose_round
    - pic_fluorescent_fixture
    - pic_fluorescent_pull_switch
    - pic_exit_sign
    - pic_ventilation_fan
    - pic_ceiling_vent_fan
    - pic_lighting_duct
  why: 取付け方が違えば，天井の穴あけや補強など，必要な工事が変わる。そのため図記号は，主に取付け方で分けてある。
  example: 円の中に DL とあれば埋込器具（ダウンライト）である。天井裏に隠れる筒と，天井板をはさむ板ばねがあるものを選ぶ。
  trap: 名前の似た「シーリング（CL）」は照明器具そのもの，「引掛シーリング」は器具をつなぐ小さな接続器である。図記号の横の片仮名は，対応するスイッチを示すだけで，種類とは関係がない。
  source: JIS C 0303，電気技術者試験センター 公表問題・解答（2023年下期）
items: [pic_ceiling_light, pic_ceiling_rose_round, pic_lighting_duct]
