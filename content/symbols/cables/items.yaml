family: 電線・ケーブルの記号
items:
  - id: sym_cable_vvf
    name: 600V ビニル絶縁ビニルシースケーブル平形
    aliases: [ぶいぶいえふ, VVF, Fケーブル]
    use: 住宅などの屋内配線に，最も広く用いる。
    look: 線の上に「VVF1.6-2C」の文字
    clue: V はビニルで，絶縁物，シースの順に書く。F は平形，2C は 2 心。
    lookAlikes: [sym_cable_vvr, sym_cable_cv, sym_cable_em_eef, sym_wire_iv]
    objects: [pic_vvf_2c]

  - id: sym_cable_vvr
    name: 600V ビニル絶縁ビニルシースケーブル丸形
    aliases: [ぶいぶいあーる, VVR, SVケーブル]
    use: 引込口の配線や幹線に用いる。
    look: 線の上に「VVR2.0-2C」の文字
    clue: R は丸形（Round）。続く数字は，導体の太さと心線の数である。
    lookAlikes: [sym_cable_vvf, sym_cable_cv, sym_cable_em_ce, sym_wire_dv]
    objects: [pic_vvr]

  - id: sym_cable_cv
    name: 600V 架橋ポリエチレン絶縁ビニルシースケーブル
    aliases: [しーぶい, CV, かきょうぽりえちれん]
    use: 熱に強く許容電流が大きいので，動力回路や地中配線に用いる。
    look: 線の上に「CV5.5-3C」の文字
    clue: C は架橋ポリエチレンの絶縁物，V はビニルのシース。
    lookAlikes: [sym_cable_vvr, sym_cable_em_ce, sym_cable_em_eef, sym_cable_vvf]
    objects: [pic_cv]

  - id: sym_cable_cvt
    name: 600V 架橋ポリエチレン絶縁ビニルシースケーブル（単心 3 本のより線）
    aliases: [しーぶいてぃー, CVT, トリプレックス]
    use: 大きな電流が流れる幹線に用いる。
    look: 線の上に「CVT38」の文字
    clue: T はトリプレックス。単心の CV を 3 本より合わせる。
    lookAlikes: [sym_cable_vvr, sym_cable_em_ce, sym_cable_vvf, sym_wire_dv]
    objects: [pic_cvt]

  - id: sym_cable_em_eef
    name: 600V ポリエチレン絶縁耐燃性ポリエチレンシースケーブル平形
    aliases: [いーえむいーいーえふ, EM-EEF, エコケーブル]
    use: 燃えてもハロゲンガスを出さず，VVF の代わりに用いる。
    look: 線の上に「EM-EEF2.0」の文字
    clue: EM はエコ材料，二つの E はポリエチレン，F は平形。
    lookAlikes: [sym_cable_em_ce, sym_cable_vvf, sym_cable_cv, sym_wire_em_ie]
    objects: [pic_em_eef]

  - id: sym_cable_em_ce
    name: 600V 架橋ポリエチレン絶縁耐燃性ポリエチレンシースケーブル
    aliases: [いーえむしーいー, EM-CE, エコケーブル]
    use: 燃えてもハロゲンガスを出さず，CV の代わりに用いる。
    look: 線の上に「EM-CE8」の文字
    clue: C は架橋ポリエチレンの絶縁物，E はポリエチレンのシース。
    lookAlikes: [sym_cable_em_eef, sym_cable_cv, sym_wire_em_ie, sym_cable_vvr]

  - id: sym_wire_iv
    name: 600V ビニル絶縁電線
    aliases: [あいぶい, IV]
    use: 電線管に通す屋内配線や，接地線に用いる。
    look: 線の上に「IV1.6」の文字
    clue: I は屋内（Indoor），V はビニル。シースがなく，ケーブルではない。
    lookAlikes: [sym_wire_ow, sym_wire_dv, sym_cable_vvf, sym_wire_em_ie]
    objects: [pic_iv]

  - id: sym_wire_hiv
    name: 600V 二種ビニル絶縁電線
    aliases: [えいちあいぶい, HIV]
    use: IV より高い温度に耐える必要のある屋内配線に用いる。
    look: 線の上に「HIV2.0」の文字
    clue: H は耐熱（Heat-resistant）。名称では「二種」という。
    lookAlikes: [sym_wire_ow, sym_wire_dv, sym_wire_em_ie, sym_cable_vvr]

  - id: sym_wire_em_ie
    name: 600V 耐燃性ポリエチレン絶縁電線
    aliases: [いーえむあいいー, EM-IE, エコ電線]
    use: 燃えてもハロゲンガスを出さず，IV の代わりに用いる。
    look: 線の上に「EM-IE1.6」の文字
    clue: IV の V がポリエチレンの E に替わる。ケーブルではない。
    lookAlikes: [sym_cable_em_eef, sym_cable_em_ce, sym_wire_iv, sym_wire_hiv]

  - id: sym_wire_ow
    name: 屋外用ビニル絶縁電線
    aliases: [おーだぶりゅー, OW, おくがいよう]
    use: 電柱の間などの架空電線に用いる。電線管には通せない。
    look: 線の上に「OW2.6」の文字
    clue: O は屋外（Outdoor），W は耐候（Weatherproof）。
    lookAlikes: [sym_wire_dv, sym_wire_iv, sym_wire_hiv]

  - id: sym_wire_dv
    name: 引込用ビニル絶縁電線
    aliases: [でぃーぶい, DV, ひきこみよう]
    use: 電柱から建物までの架空引込線に用いる。
    look: 線の上に「DV2.6」の文字
    clue: D は引込み（Drop），V はビニル。
    lookAlikes: [sym_wire_ow, sym_wire_iv, sym_wire_hiv, sym_cable_cv]
