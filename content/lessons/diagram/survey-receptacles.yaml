needs: [pick-receptacle]
keywords: [しようされていないこんせんと, せっちきょく, せっちたんし, くちすう, ぼうき, はいせんず]
note:
  rule: |
    四つの選択肢を，図記号に添える文字（**傍記**）に直してから，図面で探す。
    実物は，**口数 → 穴の形 → 接地極の穴 → 接地端子のねじ**の順に見る。
    傍記が**すべて同じ**図記号があるときだけ，「使用されている」と数える。
  tables:
    - head: [傍記, まず探す場所]
      rows:
        - [2, 居室，事務室]
        - [E，ET，EET, 台所，洗面所，便所]
        - [20A，250V, エアコン（RC）のそば]
        - [3P, 三相の回路，作業場]
        - [LK, 天井付や屋外のコンセント]
        - [WP, 外壁，ベランダ]
  items:
    - sym_receptacle_e
    - pic_receptacle_e
    - sym_receptacle_et
    - pic_receptacle_et
    - sym_receptacle_eet
    - pic_receptacle_eet
    - sym_receptacle_15a_250v
    - pic_receptacle_15a_250v_e
    - sym_receptacle_20a_250v
    - pic_receptacle_20a_250v_e
    - sym_receptacle_3p
    - pic_receptacle_three_phase_e
  why: 水を使う場所の機器は感電を防ぐために接地し，大きな機器には専用の回路を引く。特別なコンセントのある場所は決まっているので，そこから探すと速い。
  example: 差込口が二つで，どちらにもかまぼこ形の穴があり，ねじがなければ「2 E」である。図面に「2」と「EET」しかなければ，これは使用されていない。
  trap: EET があっても，E や ET があることにはならない。防雨形も，1 口か 2 口かで別のものになる。問いが「使用されている」か「いない」かも，必ず確かめる。
  source: JIS C 0303，電気技術者試験センター 公表問題・解答（2023年上期，2023年下期，2024年上期，2025年上期）
items: [sym_receptacle_e, sym_receptacle_et, sym_receptacle_eet, sym_receptacle_15a_250v, sym_receptacle_20a_250v, sym_receptacle_3p]
