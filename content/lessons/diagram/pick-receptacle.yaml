needs: [symbol-receptacle]
keywords: [こんせんと, せっちきょく, せっちたんし, ぬけどめ, ひっかけ, ぼうう, はうけ, アース付, アースターミナル]
note:
  rule: |
    コンセントは，図記号の横の文字（**傍記**）を一つずつ実物の特徴に直し，**すべて合うもの**を選ぶ。
    何も書いていなければ，1 口，15 A，125 V，接地なしである。
    **接地極**はプラグの接地ピンが入る穴，**接地端子**は機器の接地線（アース線）を留めるねじである。
  tables: [receptacle_suffix_looks]
  items: &family
    - pic_receptacle_single
    - pic_receptacle_double
    - pic_receptacle_e
    - pic_receptacle_e_double
    - pic_receptacle_et
    - pic_receptacle_et_double
    - pic_receptacle_eet
    - pic_receptacle_eet_double
    - pic_receptacle_20a_125v
    - pic_receptacle_20a_125v_e
    - pic_receptacle_15a_250v_e
    - pic_receptacle_20a_250v_e
    - pic_receptacle_three_phase_e
    - pic_receptacle_twist
    - pic_receptacle_locking
    - pic_receptacle_weatherproof
    - pic_receptacle_el
    - pic_receptacle_floor
  why: 100 V の機器を 200 V に差すと壊れて危険である。そこで，電圧と電流ごとに穴の形を変え，合わないプラグが入らないようにしてある。
  example: 傍記が 20A 250V E なら，穴が一直線に並び（250V），片方が L 字形で（20A），かまぼこ形の穴がある（E）ものを選ぶ。
  trap: 差込口を 90 度回して付けた製品がある。穴が縦か横かではなく，2 本が**平行か一直線か**で電圧を見分ける。L 字形の穴は 20 A 125 V 用にもあり，こちらはもう一方の穴と一直線にならない。
  source: JIS C 0303，電気技術者試験センター 公表問題・解答（2023年上期，2024年下期）
items: *family
