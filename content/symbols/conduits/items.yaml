family: 電線管・線ぴの記号
items:
  - id: sym_conduit_e
    name: ねじなし電線管
    aliases: [ねじなしでんせんかん, E管, E19]
    use: 端にねじを切らず，止めねじでつないで用いる。
    look: 線の上に「(E19)」の文字
    clue: E の後の奇数は，外径［mm］を表す。
    lookAlikes: [sym_conduit_thin, sym_conduit_ve, sym_conduit_pf, sym_conduit_f2]
    objects: [pic_threadless_conduit]

  - id: sym_conduit_thin
    name: 薄鋼電線管
    aliases: [うすこうでんせんかん]
    use: 端にねじを切ってつなぎ，一般の屋内配線に用いる。
    look: 線の上に「(25)」の文字
    clue: 文字がなく奇数だけ。数字は外径［mm］を表す。
    lookAlikes: [sym_conduit_thick, sym_conduit_e, sym_conduit_ve, sym_conduit_pf]
    objects: [pic_threaded_conduit]

  - id: sym_conduit_thick
    name: 厚鋼電線管
    aliases: [あつこうでんせんかん]
    use: 端にねじを切ってつなぎ，特に強さの要る場所に用いる。
    look: 線の上に「(22)」の文字
    clue: 文字がなく偶数だけ。数字は内径［mm］を表す。
    lookAlikes: [sym_conduit_thin, sym_conduit_e, sym_conduit_ve, sym_conduit_f2]

  - id: sym_conduit_f2
    name: 2種金属製可とう電線管
    aliases: [にしゅきんぞくせいかとうでんせんかん, F2, プリカチューブ]
    use: 手で曲げられ，電動機の手前などの振動する所に用いる。
    look: 線の上に「(F2 24)」の文字
    clue: F は可とう（Flexible），2 は 2 種。
    lookAlikes: [sym_conduit_pf, sym_conduit_fep, sym_conduit_e, sym_raceway_mm2]
    objects: [pic_flexible_metal_conduit]

  - id: sym_conduit_ve
    name: 硬質ポリ塩化ビニル電線管
    aliases: [こうしつぽりえんかびにるでんせんかん, VE管, 塩ビ管]
    use: 合成樹脂管工事に用いる。硬いので，曲げるときは熱する。
    look: 線の上に「(VE16)」の文字
    clue: V はビニル。後の偶数は，内径［mm］を表す。
    lookAlikes: [sym_conduit_pf, sym_conduit_fep, sym_conduit_e]
    objects: [pic_ve_conduit]

  - id: sym_conduit_hive
    name: 耐衝撃性硬質ポリ塩化ビニル電線管
    aliases: [たいしょうげきせいこうしつぽりえんかびにるでんせんかん, HIVE管]
    use: VE 管より割れにくく，衝撃を受けやすい所に用いる。
    look: 線の上に「(HIVE22)」の文字
    clue: VE の前の HI は，耐衝撃性（High Impact）。
    lookAlikes: [sym_conduit_fep, sym_conduit_pf, sym_conduit_f2, sym_conduit_e]

  - id: sym_conduit_pf
    name: 合成樹脂製可とう電線管
    aliases: [ごうせいじゅしせいかとうでんせんかん, PF管]
    use: 手で曲げられて燃え広がりにくく，露出配管にも隠ぺい配管にも用いる。
    look: 線の上に「(PF16)」の文字
    clue: P は合成樹脂（Plastic），F は可とう。数字は内径［mm］。
    lookAlikes: [sym_conduit_fep, sym_conduit_ve, sym_conduit_f2, sym_conduit_hive]
    objects: [pic_pf_conduit]

  - id: sym_conduit_cd
    name: コンクリート埋設用の合成樹脂製可とう電線管
    aliases: [しーでぃーかん, CD管]
    use: 床や壁のコンクリートに埋め込んで用いる。色はオレンジである。
    look: 線の上に「(CD16)」の文字
    clue: CD 管は燃えやすいので，原則としてコンクリートに埋める。
    lookAlikes: [sym_conduit_fep, sym_conduit_ve, sym_conduit_f2, sym_conduit_hive]
    objects: [pic_cd_conduit]

  - id: sym_conduit_fep
    name: 波付硬質合成樹脂管
    aliases: [なみつきこうしつごうせいじゅしかん, FEP管, エフレックス]
    use: 地中に埋めるケーブルの保護に用いる。
    look: 線の上に「(FEP30)」の文字
    clue: FEP は，地中配線の一点鎖線に添えられる。
    lookAlikes: [sym_conduit_pf, sym_conduit_ve, sym_conduit_hive, sym_conduit_f2]
    objects: [pic_fep_conduit]

  - id: sym_raceway_mm1
    name: 1種金属製線ぴ
    aliases: [いっしゅきんぞくせいせんぴ, MM1, メタルモール]
    use: 壁の表面に取り付けて，電線を収めるのに用いる。
    look: 線の上に「(MM1)」の文字
    clue: MM は金属線ぴ，1 は 1 種。
    lookAlikes: [sym_raceway_mm2, sym_conduit_f2, sym_conduit_e, sym_lighting_duct]
    objects: [pic_metal_raceway]

  - id: sym_raceway_mm2
    name: 2種金属製線ぴ
    aliases: [にしゅきんぞくせいせんぴ, MM2, レースウェイ]
    use: 天井からつって電線を収め，照明器具の取付けにも用いる。
    look: 線の上に「(MM2)」の文字
    clue: MM は金属線ぴ，2 は 2 種。F2 と取り違えない。
    lookAlikes: [sym_raceway_mm1, sym_conduit_f2, sym_conduit_e, sym_lighting_duct]
    objects: [pic_metal_raceway_type2]
