family: コンセントの極配置
items:
  - id: sym_blades_15a_125v
    name: 単相 15 A 125 V 接地極なしの刃受
    aliases: [はうけ, きょくはいち, 極配置]
    use: 100 V のふつうの電気器具の，接地の刃のないプラグを受ける。
    look: 円の中に，縦の穴が二つ平行に並ぶ
    clue: 縦の平行な穴は 125 V の 15 A。接地極の穴はない。
    lookAlikes: [sym_blades_20a_125v, sym_blades_15a_250v, sym_blades_20a_250v]
    objects: [pic_receptacle_single, pic_receptacle_double, pic_receptacle_et, pic_receptacle_et_double, pic_receptacle_floor]

  - id: sym_blades_15a_125v_e
    name: 単相 15 A 125 V 接地極付の刃受
    aliases: [はうけ, きょくはいち, 極配置]
    use: 100 V のふつうの電気器具の，接地の刃のあるプラグを受ける。
    look: 円の中に，縦の穴が二つ平行に並ぶ。下にかまぼこ形の穴
    clue: 縦の平行な穴は 125 V の 15 A。下の穴が接地極。
    lookAlikes: [sym_blades_20a_125v_e, sym_blades_15a_250v_e, sym_blades_20a_250v_e]
    objects: [pic_receptacle_e, pic_receptacle_e_double, pic_receptacle_eet, pic_receptacle_eet_double, pic_receptacle_el]

  - id: sym_blades_20a_125v
    name: 単相 20 A 125 V 接地極なしの刃受
    aliases: [はうけ, きょくはいち, 極配置]
    use: 100 V で電流の大きい機器の，接地の刃のないプラグを受ける。
    look: 円の中に，左が横向きの T 字形，右が縦の穴
    clue: 縦の穴は 125 V。片方に枝が付くと 20 A。接地極の穴はない。
    lookAlikes: [sym_blades_15a_125v, sym_blades_15a_250v, sym_blades_20a_250v]
    objects: [pic_receptacle_20a_125v]

  - id: sym_blades_20a_125v_e
    name: 単相 20 A 125 V 接地極付の刃受
    aliases: [はうけ, きょくはいち, 極配置]
    use: 100 V で電流の大きい機器の，接地の刃のあるプラグを受ける。
    look: 円の中に，左が横向きの T 字形，右が縦の穴。下にかまぼこ形の穴
    clue: 縦の穴は 125 V。片方に枝が付くと 20 A。下の穴が接地極。
    lookAlikes: [sym_blades_15a_125v_e, sym_blades_15a_250v_e, sym_blades_20a_250v_e]
    objects: [pic_receptacle_20a_125v_e]

  - id: sym_blades_15a_250v
    name: 単相 15 A 250 V 接地極なしの刃受
    aliases: [はうけ, きょくはいち, 極配置]
    use: 単相 200 V で 15 A までの機器の，接地の刃のないプラグを受ける。
    look: 円の中に，横の穴が二つ一直線に並ぶ
    clue: 横一直線の穴は 250 V の 15 A。接地極の穴はない。
    lookAlikes: [sym_blades_15a_125v, sym_blades_20a_125v, sym_blades_20a_250v]

  - id: sym_blades_15a_250v_e
    name: 単相 15 A 250 V 接地極付の刃受
    aliases: [はうけ, きょくはいち, 極配置]
    use: 単相 200 V で 15 A までの機器の，接地の刃のあるプラグを受ける。
    look: 円の中に，横の穴が二つ一直線に並ぶ。下にかまぼこ形の穴
    clue: 横一直線の穴は 250 V の 15 A。下の穴が接地極。
    lookAlikes: [sym_blades_15a_125v_e, sym_blades_20a_125v_e, sym_blades_20a_250v_e]
    objects: [pic_receptacle_15a_250v_e]

  - id: sym_blades_20a_250v
    name: 単相 20 A 250 V 接地極なしの刃受
    aliases: [はうけ, きょくはいち, 極配置]
    use: 単相 200 V で 20 A までの機器の，接地の刃のないプラグを受ける。
    look: 円の中に，左がかぎ形に曲がった横の穴，右が横の穴
    clue: 横の穴は 250 V。片方がかぎ形なら 20 A。接地極の穴はない。
    lookAlikes: [sym_blades_15a_125v, sym_blades_20a_125v, sym_blades_15a_250v]

  - id: sym_blades_20a_250v_e
    name: 単相 20 A 250 V 接地極付の刃受
    aliases: [はうけ, きょくはいち, 極配置]
    use: 単相 200 V で 20 A までの機器の，接地の刃のあるプラグを受ける。
    look: 円の中に，左がかぎ形に曲がった横の穴，右が横の穴。下にかまぼこ形の穴
    clue: 横の穴は 250 V。片方がかぎ形なら 20 A。下の穴が接地極。
    lookAlikes: [sym_blades_15a_125v_e, sym_blades_20a_125v_e, sym_blades_15a_250v_e]
    objects: [pic_receptacle_20a_250v_e]

  - id: sym_blades_locking
    name: 抜け止め形の刃受
    aliases: [はうけ, きょくはいち, ぬけどめ]
    use: ふつうのプラグを受け，回すと抜けにくくする。
    look: 円の中に，短い弧の穴が二つ向かい合う
    clue: 弧の穴が二つだけで，かぎの部分がない。
    lookAlikes: [sym_blades_3p_twist, sym_blades_15a_250v, sym_blades_20a_125v]
    objects: [pic_receptacle_locking]

  - id: sym_blades_3p
    name: 三相 250 V 接地極なしの刃受（一般形）
    aliases: [はうけ, きょくはいち, さんそう]
    use: 三相 200 V の機械の，刃が 3 本のプラグを受ける。
    look: 円の中に，ハの字の二つの穴と，その下に縦の穴
    clue: まっすぐな穴が三つ。かまぼこ形の穴はない。
    lookAlikes: [sym_blades_3p_e, sym_blades_3p_twist, sym_blades_3p_twist_e, sym_blades_15a_125v_e]

  - id: sym_blades_3p_e
    name: 三相 250 V 接地極付の刃受（一般形）
    aliases: [はうけ, きょくはいち, さんそう]
    use: 三相 200 V の機械の，刃が 4 本（うち 1 本は接地用）のプラグを受ける。
    look: 円の中に，上に横の穴，左右と下に縦の穴
    clue: まっすぐな穴が四つ。3 極と接地極である。
    lookAlikes: [sym_blades_3p_twist_e, sym_blades_3p_twist, sym_blades_20a_250v_e, sym_blades_15a_250v_e]
    objects: [pic_receptacle_three_phase_e]

  - id: sym_blades_3p_twist
    name: 三相 250 V 接地極なしの刃受（引掛形）
    aliases: [はうけ, きょくはいち, ひっかけ]
    use: 曲がった刃が 3 本のプラグを受け，回して固定する。
    look: 円の中に，弧の穴が三つ輪になって並ぶ。一つはかぎ形
    clue: 弧の穴は引掛形。三相用で三つなら，接地極はない。
    lookAlikes: [sym_blades_3p_twist_e, sym_blades_3p, sym_blades_3p_e, sym_blades_locking]

  - id: sym_blades_3p_twist_e
    name: 三相 250 V 接地極付の刃受（引掛形）
    aliases: [はうけ, きょくはいち, ひっかけ]
    use: 曲がった刃が 4 本のプラグを受け，回して固定する。
    look: 円の中に，弧の穴が四つ輪になって並ぶ。一つはかぎ形
    clue: 弧の穴は引掛形。四つなら 3 極と接地極である。
    lookAlikes: [sym_blades_3p_e, sym_blades_3p, sym_blades_locking, sym_blades_20a_250v_e]
    objects: [pic_receptacle_twist]
