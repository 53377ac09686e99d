family: コンセントの図記号
items:
  - id: sym_receptacle
    name: 壁付コンセント
    aliases: [かべつきこんせんと]
    use: 壁に取り付けて，電気器具のプラグを受ける。
    look: 円の中に平行線が 2 本あり，片側を黒く塗る
    clue: 黒い側が壁。傍記がなければ 15 A 125 V の 1 口である。
    lookAlikes: [sym_receptacle_ceiling, sym_receptacle_floor, sym_wall_light]
    objects: [pic_receptacle_single]

  - id: sym_receptacle_ceiling
    name: 天井付コンセント
    aliases: [てんじょうつきこんせんと]
    use: 天井面に取り付けて，電気器具のプラグを受ける。
    look: 円の中に平行線が 2 本で，塗りはない
    clue: どこも塗らなければ天井面である。
    lookAlikes: [sym_receptacle, sym_receptacle_floor, sym_ceiling_rose_round]

  - id: sym_receptacle_floor
    name: 床付コンセント
    aliases: [ゆかつきこんせんと, フロアコンセント]
    use: 床面に取り付けて，壁から遠い机などに電気を送る。
    look: 円の中に平行線が 2 本で，下に小さな黒い三角
    clue: 下の黒い三角が，床面を表す。
    lookAlikes: [sym_receptacle_ceiling, sym_receptacle, sym_ceiling_rose_round]
    objects: [pic_receptacle_floor]

  - id: sym_receptacle_double
    name: 2口コンセント
    aliases: [ふたくちこんせんと, ダブルコンセント]
    use: 二つのプラグを同時に受ける。
    look: 片側が黒く平行線のある円の横に，2 の数字
    clue: 数字だけの傍記は口数。極数なら P が付く。
    lookAlikes: [sym_receptacle_20a, sym_receptacle_3p, sym_receptacle_20a_250v]
    objects: [pic_receptacle_double]

  - id: sym_receptacle_e
    name: 接地極付コンセント
    aliases: [せっちきょくつきこんせんと, アース付]
    use: 接地の刃のあるプラグを受けて，機器を接地する。
    look: 片側が黒く平行線のある円の横に，E の文字
    clue: E は接地（Earth）。プラグの接地の刃が入る穴がある。
    lookAlikes: [sym_receptacle_et, sym_receptacle_el, sym_receptacle_lk, sym_receptacle_t]
    objects: [pic_receptacle_e]

  - id: sym_receptacle_et
    name: 接地端子付コンセント
    aliases: [せっちたんしつきこんせんと, アースターミナル付]
    use: 洗濯機などの接地線を，端子に留められるようにする。
    look: 片側が黒く平行線のある円の横に，ET の文字
    clue: ET は接地端子（Earth Terminal）。
    lookAlikes: [sym_receptacle_e, sym_receptacle_el, sym_receptacle_t, sym_receptacle_lk]
    objects: [pic_receptacle_et]

  - id: sym_receptacle_eet
    name: 接地極付接地端子付コンセント
    aliases: [せっちきょくつきせっちたんしつきこんせんと]
    use: 接地の刃のあるプラグも，機器の接地線も受ける。
    look: 片側が黒く平行線のある円の横に，EET の文字
    clue: E と ET を続けて書く。両方を備える。
    lookAlikes: [sym_receptacle_el, sym_receptacle_t, sym_receptacle_lk]
    objects: [pic_receptacle_eet]

  - id: sym_receptacle_el
    name: 漏電遮断器付コンセント
    aliases: [ろうでんしゃだんきつきこんせんと]
    use: つないだ機器が漏電すると，電気を止める。
    look: 片側が黒く平行線のある円の横に，EL の文字
    clue: EL は漏電（Earth Leakage）。
    lookAlikes: [sym_receptacle_et, sym_receptacle_e, sym_receptacle_lk, sym_receptacle_t]
    objects: [pic_receptacle_el]

  - id: sym_receptacle_lk
    name: 抜け止め形コンセント
    aliases: [ぬけどめがたこんせんと]
    use: ふつうのプラグを差して回すと，抜けにくくなる。
    look: 片側が黒く平行線のある円の横に，LK の文字
    clue: LK は Lock。専用のプラグは要らない。
    lookAlikes: [sym_receptacle_t, sym_receptacle_el, sym_receptacle_et, sym_receptacle_e]
    objects: [pic_receptacle_locking]

  - id: sym_receptacle_t
    name: 引掛形コンセント
    aliases: [ひっかけがたこんせんと, ツイストロック]
    use: 刃の曲がった専用のプラグを，回して固定する。
    look: 片側が黒く平行線のある円の横に，T の文字
    clue: T はひねる（Twist）。抜け止め形の LK と区別する。
    lookAlikes: [sym_receptacle_lk, sym_receptacle_et, sym_receptacle_el, sym_receptacle_wp]

  - id: sym_receptacle_wp
    name: 防雨形コンセント
    aliases: [ぼううがたこんせんと, 防水コンセント]
    use: 雨のかかる屋外で，プラグを受ける。
    look: 片側が黒く平行線のある円の横に，WP の文字
    clue: WP は Water Proof。建物の外壁に描かれる。
    lookAlikes: [sym_receptacle_lk, sym_receptacle_el, sym_receptacle_t, sym_receptacle_3p]
    objects: [pic_receptacle_weatherproof]

  - id: sym_receptacle_20a
    name: 20 A 125 V のコンセント
    aliases: [にじゅうあんぺあこんせんと]
    use: 100 V のエアコンなど，電流の大きい機器をつなぐ。
    look: 片側が黒く平行線のある円の横に，20A の文字
    clue: 20 A 以上は定格電流を書く。電圧がなければ 125 V である。
    lookAlikes: [sym_receptacle_20a_250v, sym_receptacle_3p, sym_receptacle_double]
    objects: [pic_receptacle_20a_125v]

  - id: sym_receptacle_20a_250v
    name: 20 A 250 V の接地極付コンセント（単相用）
    aliases: [にひゃくぼるとこんせんと, エアコン用]
    use: 単相 200 V のエアコンなどをつなぐ。
    look: 片側が黒く平行線のある円の横に，20A，250V，E の文字
    clue: 200 V の回路には，定格 250 V のものを使う。
    lookAlikes: [sym_receptacle_15a_250v, sym_receptacle_20a, sym_receptacle_3p]
    objects: [pic_receptacle_20a_250v_e]

  - id: sym_receptacle_15a_250v
    name: 15 A 250 V の接地極付コンセント（単相用）
    aliases: [にひゃくぼるとこんせんと]
    use: 単相 200 V で，電流の小さい機器をつなぐ。
    look: 片側が黒く平行線のある円の横に，250V，E の文字
    clue: 定格電流を書いていなければ 15 A である。
    lookAlikes: [sym_receptacle_20a_250v, sym_receptacle_20a, sym_receptacle_3p]
    objects: [pic_receptacle_15a_250v_e]

  - id: sym_receptacle_3p
    name: 3 極の接地極付コンセント（三相用）
    aliases: [さんきょくこんせんと, さんそう, 動力用]
    use: 三相 200 V の機械をつなぐ。
    look: 片側が黒く平行線のある円の横に，3P，250V，E の文字
    clue: 3P は 3 極。3 だけなら 3 口である。
    lookAlikes: [sym_receptacle_20a_250v, sym_receptacle_20a, sym_receptacle_double]
    objects: [pic_receptacle_three_phase_e]
