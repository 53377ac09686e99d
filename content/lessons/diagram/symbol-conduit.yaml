keywords: [でんせんかん, ねじなし, うすこう, あつこう, かとうでんせんかん, こうしつぽりえんかびにる, なみつき, がいけい, ないけい, せんぴ, プリカ, エフレックス]
note:
  rule: |
    線に添えた **( ) の中**は，電線を収める管の種類と太さを表す。
    金属の管は，**E** がねじなし電線管，**F2** が2種金属製可とう電線管である。「可とう」は，手で曲げられることをいう。数字だけなら，**奇数が薄鋼，偶数が厚鋼**の電線管である。
    合成樹脂の管は，**VE** が硬質ポリ塩化ビニル電線管，**HIVE** がその耐衝撃性のもの，**PF** が合成樹脂製可とう電線管，**FEP** が地中用の波付硬質合成樹脂管である。
    **CD** はコンクリートに埋める合成樹脂製可とう電線管，**MM1** と **MM2** は1種と2種の金属製線ぴ（ふた付きの細いとい）である。
    太さの数字は，**薄鋼とねじなしが外径**，厚鋼，F2，VE，HIVE，PF，CD が**内径**に近い値［mm］である。
  figures: [fig_conduit_label]
  items: &family
    - sym_conduit_e
    - sym_conduit_thin
    - sym_conduit_thick
    - sym_conduit_f2
    - sym_conduit_ve
    - sym_conduit_hive
    - sym_conduit_pf
    - sym_conduit_cd
    - sym_conduit_fep
    - sym_raceway_mm1
    - sym_raceway_mm2
  why: 外径で呼ぶ鋼管には奇数を，内径で呼ぶ鋼管には偶数を当ててある。だから文字がなくても，数字だけで薄鋼と厚鋼を区別できる。
  example: (PF22) は内径が約 22 mm の合成樹脂製可とう電線管，(E25) は外径が約 25 mm のねじなし電線管である。
  trap: 「奇数は外径，偶数は内径」は便利だが，F2 の 17 は奇数でも内径である。PF と FEP，E と VE も，字が似ていて別の管である。
  source: JIS C 0303
items: *family
