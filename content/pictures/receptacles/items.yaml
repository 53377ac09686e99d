family: コンセント
items:
  - id: pic_receptacle_single
    name: コンセント（1口，接地なし）
    aliases: [こんせんと, ひとくち, 埋込連用コンセント]
    use: 接地をとらない 100 V・15 A までの機器を，1 台だけつなぐのに用いる。
    look: 平行な縦の穴 2 本の差込口が一つ
    clue: 平行な 2 本の穴が一組だけ。長いほうの穴が接地側である。
    lookAlikes: [pic_receptacle_double, pic_receptacle_e, pic_receptacle_et, pic_receptacle_eet]

  - id: pic_receptacle_double
    name: コンセント（2口，接地なし）
    aliases: [ふたくちこんせんと, 2口コンセント, ダブルコンセント]
    use: 接地をとらない 100 V の機器を，2 台同時につなぐのに用いる。
    look: 平行な縦の穴 2 本の差込口が上下に二つ
    clue: 平行な 2 本の穴が二組あり，かまぼこ形の穴もねじもない。
    lookAlikes: [pic_receptacle_single, pic_receptacle_e_double, pic_receptacle_et_double, pic_receptacle_et]

  - id: pic_receptacle_e
    name: 接地極付コンセント（15 A 125 V，1口）
    aliases: [せっちきょくつきこんせんと, アース付コンセント, E]
    use: 接地ピン付きプラグの 100 V の機器を，1 台だけつなぐのに用いる。
    look: 平行な穴 2 本とかまぼこ形の穴の差込口が，横向きに一つ
    clue: 平行な 2 本の穴に，かまぼこ形の穴（接地極）が付く。横向きの製品もある。
    lookAlikes: [pic_receptacle_et, pic_receptacle_15a_250v_e, pic_receptacle_e_double, pic_receptacle_20a_250v_e]

  - id: pic_receptacle_e_double
    name: 接地極付コンセント（15 A 125 V，2口）
    aliases: [せっちきょくつきこんせんと, 接地ダブルコンセント, 2E]
    use: 接地ピン付きプラグの 100 V の機器を，2 台同時につなぐのに用いる。
    look: 平行な穴 2 本とかまぼこ形の穴の差込口が上下に二つ
    clue: かまぼこ形の穴（接地極）のある差込口が二つ。ねじの端子はない。
    lookAlikes: [pic_receptacle_et_double, pic_receptacle_eet, pic_receptacle_et, pic_receptacle_15a_250v_e]

  - id: pic_receptacle_et
    name: 接地端子付コンセント（1口）
    aliases: [せっちたんしつきこんせんと, アースターミナル付, ET]
    use: 接地ピンのないプラグを 1 本だけ差し，機器の接地線をねじで留めるのに用いる。
    look: 平行な穴 2 本の差込口が一つと，ふたの中の金色のねじ
    clue: 差込口は一つで，ふたの中にねじ（接地端子）がある。かまぼこ形の穴はない。
    lookAlikes: [pic_receptacle_e, pic_receptacle_et_double, pic_receptacle_e_double, pic_receptacle_15a_250v_e]

  - id: pic_receptacle_et_double
    name: 接地端子付コンセント（2口）
    aliases: [せっちたんしつきこんせんと, アースターミナル付ダブルコンセント, 2ET]
    use: 接地ピンのないプラグを 2 本差し，機器の接地線をねじで留めるのに用いる。
    look: 平行な穴 2 本の差込口が二つと，ふたの中の金色のねじ
    clue: 差込口は二つで，ふたの中にねじ（接地端子）がある。かまぼこ形の穴はない。
    lookAlikes: [pic_receptacle_e_double, pic_receptacle_eet, pic_receptacle_e]

  - id: pic_receptacle_eet
    name: 接地極付接地端子付コンセント（1口）
    aliases: [せっちきょくつきせっちたんしつきこんせんと, EET]
    use: 洗濯機など 1 台だけを，接地ピンでも接地線でも接地できるようにつなぐのに用いる。
    look: 平行な穴 2 本とかまぼこ形の穴の差込口が一つと，ふたの中の金色のねじ
    clue: 差込口は一つで，かまぼこ形の穴（接地極）とねじ（接地端子）の両方がある。
    lookAlikes: [pic_receptacle_eet_double, pic_receptacle_et_double, pic_receptacle_e_double, pic_receptacle_20a_125v_e]

  - id: pic_receptacle_eet_double
    name: 接地極付接地端子付コンセント（2口）
    aliases: [せっちきょくつきせっちたんしつきこんせんと, 2EET]
    use: 台所の機器など 2 台を，接地ピンでも接地線でも接地できるようにつなぐのに用いる。
    look: 平行な穴 2 本とかまぼこ形の穴の差込口が横向きに二つと，ふたの中の金色のねじ
    clue: 差込口は二つで，かまぼこ形の穴（接地極）とねじ（接地端子）の両方がある。
    lookAlikes: [pic_receptacle_eet, pic_receptacle_15a_250v_e, pic_receptacle_20a_125v_e, pic_receptacle_20a_250v_e]

  - id: pic_receptacle_20a_125v
    name: コンセント（20 A 125 V，接地なし）
    aliases: [にじゅうあんぺあこんせんと, 15A・20A兼用コンセント, けんよう]
    use: 接地をとらない 100 V・20 A の機器をつなぐのに用いる。
    look: 片方が横向きの T 字形，もう片方が縦の穴の差込口が一つ
    clue: 平行な穴の片方が T 字形。かまぼこ形の穴はない。
    lookAlikes: [pic_receptacle_20a_125v_e, pic_receptacle_20a_250v_e, pic_receptacle_15a_250v_e, pic_receptacle_locking]

  - id: pic_receptacle_20a_125v_e
    name: 接地極付コンセント（20 A 125 V）
    aliases: [せっちきょくつきこんせんと, 15A・20A兼用, エアコン用コンセント]
    use: 100 V・20 A のエアコンなどを，接地ピン付きプラグでつなぐのに用いる。
    look: 横向きの T 字形の穴と縦の穴が並び，その下にかまぼこ形の穴
    clue: 平行な穴（125 V）の片方が T 字形（20 A）で，接地極が付く。
    lookAlikes: [pic_receptacle_20a_250v_e, pic_receptacle_15a_250v_e, pic_receptacle_three_phase_e, pic_receptacle_eet]

  - id: pic_receptacle_15a_250v_e
    name: 接地極付コンセント（単相 15 A 250 V）
    aliases: [せっちきょくつきこんせんと, 単相200Vコンセント]
    use: 単相 200 V の機器のうち，15 A 以下のものだけをつなぐのに用いる。
    look: まっすぐな穴 2 本が一直線に並び，その脇にかまぼこ形の穴
    clue: 2 本の穴が一直線に並び（250 V），どちらもまっすぐ（15 A）である。
    lookAlikes: [pic_receptacle_20a_250v_e, pic_receptacle_20a_125v_e, pic_receptacle_e, pic_receptacle_three_phase_e]

  - id: pic_receptacle_20a_250v_e
    name: 接地極付コンセント（単相 20 A 250 V）
    aliases: [せっちきょくつきこんせんと, 単相200Vコンセント, エアコン用コンセント]
    use: 単相 200 V・20 A のエアコンなどをつなぐのに用いる。
    look: 一直線に並ぶ穴 2 本の片方が L 字形で，その脇にかまぼこ形の穴
    clue: 2 本の穴が一直線に並び（250 V），片方が L 字形（20 A）である。
    lookAlikes: [pic_receptacle_15a_250v_e, pic_receptacle_20a_125v_e, pic_receptacle_e, pic_receptacle_three_phase_e]

  - id: pic_receptacle_three_phase_e
    name: 三相 200 V 用接地極付コンセント
    aliases: [さんそうせっちきょくつきこんせんと, 動力コンセント, どうりょく, 3P]
    use: 三相 200 V の機器を，まっすぐな刃のプラグでつなぐのに用いる。
    look: 黒い丸形の面に，まっすぐな穴が四つ。上の一つだけが横向き
    clue: まっすぐな穴が四つ（3 極と接地極）ある。
    lookAlikes: [pic_receptacle_locking, pic_receptacle_20a_250v_e, pic_receptacle_15a_250v_e, pic_receptacle_20a_125v_e]

  - id: pic_receptacle_locking
    name: 抜け止め形コンセント
    aliases: [ぬけどめがたこんせんと, LK]
    use: 普通の平行な刃のプラグを差して回し，抜けにくくするのに用いる。
    look: 短い円弧の穴が二つ，向かい合っている差込口
    clue: 短い円弧の穴が二つ向かい合い，かぎ形の部分はない。
    lookAlikes: [pic_receptacle_twist, pic_receptacle_15a_250v_e, pic_receptacle_e, pic_receptacle_20a_125v_e]

  - id: pic_receptacle_twist
    name: 引掛形コンセント
    aliases: [ひっかけがたこんせんと, ツイストロック, T]
    use: 曲がった刃の専用プラグを差して回し，固定するのに用いる。
    look: 黒い丸形の面に，円弧の穴が四つ輪になって並ぶ。一つはかぎ形
    clue: 円弧の穴が輪になって並び，一つがかぎ形。穴の数は極数で変わる。
    lookAlikes: [pic_receptacle_locking, pic_receptacle_weatherproof, pic_receptacle_floor, pic_receptacle_el]

  - id: pic_receptacle_weatherproof
    name: 防雨形コンセント
    aliases: [ぼううがたこんせんと, 防水コンセント, WP]
    use: 雨のかかる屋外の壁で，電源をとるのに用いる。
    look: 丸みのあるフードの奥に差込口が並び，台座につまみねじが付く
    clue: フードがあり，壁に付けると差込口が下を向く。
    lookAlikes: [pic_receptacle_floor, pic_receptacle_el, pic_photo_switch, pic_switch_weatherproof]

  - id: pic_receptacle_el
    name: 漏電遮断器付コンセント
    aliases: [ろうでんしゃだんきつきこんせんと, 漏電保護コンセント, EL]
    use: つないだ機器が漏電したとき，その場で電気を止めるのに用いる。
    look: 差込口二つの上に，「テスト」「リセット」のボタンと 15mA の表示
    clue: 差込口のそばに，テストボタンと感度電流（mA）の表示がある。
    lookAlikes: [pic_receptacle_eet_double, pic_receptacle_weatherproof, pic_receptacle_floor, pic_receptacle_locking]

  - id: pic_receptacle_floor
    name: フロアコンセント
    aliases: [ふろあこんせんと, 床用コンセント, ゆかよう, アップコン]
    use: 事務所などの床面から電源をとるのに用いる。
    look: 丸い金属プレートの中央でふたが斜めに起き上がり，差込口が二つ見える
    clue: 平らな金属プレートから，使うときだけ差込口が起き上がる。
    lookAlikes: [pic_receptacle_weatherproof, pic_receptacle_el, pic_receptacle_twist, pic_receptacle_locking]
