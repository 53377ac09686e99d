family: 照明器具の図記号
items:
  - id: sym_light
    name: 白熱灯（一般用照明）
    aliases: [はくねつとう, いっぱんようしょうめい, 電灯]
    use: 器具の形を特に指定しない，一般の照明に用いる。
    look: 中に何もない大きな円
    clue: ただの円。中の文字や線で，器具の種類を区別する。
    lookAlikes: [sym_fan, sym_vvf_box, sym_exit_sign, sym_receptacle_ceiling]

  - id: sym_wall_light
    name: 壁付灯
    aliases: [かべつきとう, ブラケット]
    use: 壁に取り付けて，階段や玄関先などを照らす。
    look: 円の片側を黒く塗る
    clue: 黒い側が壁。2 本の線もあればコンセントである。
    lookAlikes: [sym_receptacle, sym_pendant, sym_downlight, sym_ceiling_light]
    objects: [pic_wall_light]

  - id: sym_pendant
    name: ペンダント
    aliases: [ぺんだんと, つり下げ灯]
    use: 天井からコードなどでつり下げて，食卓などを照らす。
    look: 円の中央に，横線が 1 本
    clue: 円に横線 1 本。
    lookAlikes: [sym_ceiling_light, sym_chandelier, sym_downlight, sym_ceiling_rose_round]
    objects: [pic_pendant]

  - id: sym_ceiling_light
    name: シーリング（天井直付）
    aliases: [しーりんぐ, てんじょうじかづけ, シーリングライト, CL]
    use: 天井にじかに取り付けて，部屋全体を照らす。
    look: 円の中に CL の文字
    clue: CL は Ceiling Light。
    lookAlikes: [sym_chandelier, sym_downlight, sym_pendant, sym_ceiling_rose_round]
    objects: [pic_ceiling_light]

  - id: sym_chandelier
    name: シャンデリヤ
    aliases: [しゃんでりや, シャンデリア, CH]
    use: 多くの電球と飾りで，居間や広間を照らす。
    look: 円の中に CH の文字
    clue: CH は Chandelier の初めの 2 文字。
    lookAlikes: [sym_ceiling_light, sym_downlight, sym_pendant, sym_wall_light]
    objects: [pic_chandelier]

  - id: sym_downlight
    name: 埋込器具（ダウンライト）
    aliases: [うめこみきぐ, だうんらいと, DL]
    use: 天井に埋め込んで，真下を照らす。
    look: 円の中に DL の文字
    clue: DL は Down Light。LD はライティングダクトである。
    lookAlikes: [sym_ceiling_light, sym_chandelier, sym_pendant, sym_lighting_duct]
    objects: [pic_downlight]

  - id: sym_lamp_receptacle
    name: ランプレセプタクル
    aliases: [らんぷれせぷたくる, レセップ]
    use: 造営材に取り付け，電球をじかにねじ込む。
    look: 円の中に R の文字
    clue: 円の中の R は Receptacle。黒丸の横の R はリモコンである。
    lookAlikes: [sym_ceiling_light, sym_downlight, sym_ceiling_rose_round, sym_remote_switch]
    objects: [pic_lamp_receptacle]

  - id: sym_ceiling_rose_square
    name: 引掛シーリング（角形）
    aliases: [ひっかけしーりんぐ, かくがた]
    use: 天井に付けた四角い受け口に，照明器具を引っ掛けてつなぐ。
    look: 長方形の中に，向かい合う二つの弧
    clue: ( ) が引掛の穴。外形が長方形なら角形。
    lookAlikes: [sym_ceiling_rose_round, sym_ceiling_light, sym_downlight, sym_pendant, sym_ceiling_fan]
    objects: [pic_ceiling_rose_square]

  - id: sym_ceiling_rose_round
    name: 引掛シーリング（丸形）
    aliases: [ひっかけしーりんぐ, まるがた]
    use: 天井に付けた丸い受け口に，照明器具を引っ掛けてつなぐ。
    look: 円の中に，向かい合う二つの弧
    clue: ( ) が引掛の穴。外形が円なら丸形。
    lookAlikes: [sym_ceiling_rose_square, sym_ceiling_light, sym_pendant, sym_receptacle_ceiling]
    objects: [pic_ceiling_rose_round]

  - id: sym_fluorescent
    name: 蛍光灯
    aliases: [けいこうとう]
    use: 細長い管のランプで，台所や事務室などを照らす。
    look: 細長い長方形の中央に，白い円
    clue: 細長い長方形。ボックスのないものは，中央の円を省く。
    lookAlikes: [sym_exit_sign, sym_emergency_light, sym_lighting_duct, sym_pendant]
    objects: [pic_fluorescent_fixture]

  - id: sym_fluorescent_pull
    name: プルスイッチ付蛍光灯
    aliases: [ぷるすいっちつきけいこうとう, ひも]
    use: 器具から下がるひもを引いて点滅する。
    look: 細長い長方形の端に，黒丸と P の文字
    clue: 器具に添えた黒丸の P が，引きひも（Pull）を示す。
    lookAlikes: [sym_exit_sign, sym_emergency_light, sym_lighting_duct, sym_pendant]
    objects: [pic_fluorescent_pull_switch]

  - id: sym_fluorescent_wall
    name: 壁付蛍光灯
    aliases: [かべつきけいこうとう]
    use: 壁に取り付けて，流し台や鏡の前などを照らす。
    look: 細長い長方形の中央に円があり，その片側を黒く塗る
    clue: 中央の円の，壁側だけを塗る。
    lookAlikes: [sym_exit_sign, sym_emergency_light, sym_lighting_duct]

  - id: sym_exit_sign
    name: 誘導灯
    aliases: [ゆうどうとう, 非常口]
    use: 避難口や，避難する方向を示す。
    look: 細長い長方形の中央の円を×で分け，上下を黒く塗る
    clue: 円の中が黒い砂時計の形。
    lookAlikes: [sym_emergency_light, sym_fluorescent_wall, sym_lighting_duct, sym_outdoor_light]
    objects: [pic_exit_sign]

  - id: sym_emergency_light
    name: 非常用照明
    aliases: [ひじょうようしょうめい, 非常灯]
    use: 停電したときに点灯して，室内や通路を照らす。
    look: 細長い長方形の中央に，黒く塗った円
    clue: 中央の円を，すべて黒く塗る。
    lookAlikes: [sym_exit_sign, sym_fluorescent_wall, sym_lighting_duct, sym_outdoor_light]

  - id: sym_outdoor_light
    name: 屋外灯
    aliases: [おくがいとう, 庭園灯, 外灯]
    use: 庭や駐車場など，建物の外を照らす。
    look: 二重の円を，4 本の短い線で結ぶ
    clue: 浮き輪の形。光源の種類は傍記で示す。
    lookAlikes: [sym_exit_sign, sym_chandelier, sym_ceiling_rose_round, sym_remote_selector]

  - id: sym_mercury_lamp
    name: 水銀灯
    aliases: [すいぎんとう]
    use: 青白い光の放電灯で，広場などを照らす。
    look: 二重の円の横に，H200 の文字
    clue: H は水銀（Hg）。数字は消費電力［W］。
    lookAlikes: [sym_metal_halide_lamp, sym_sodium_lamp, sym_fluorescent]

  - id: sym_metal_halide_lamp
    name: メタルハライド灯
    aliases: [めたるはらいどとう]
    use: 色の見え方がよい白い光の放電灯で，競技場などを照らす。
    look: 二重の円の横に，M200 の文字
    clue: M は Metal halide。水銀灯の H と取り違えない。
    lookAlikes: [sym_mercury_lamp, sym_sodium_lamp, sym_fluorescent]

  - id: sym_sodium_lamp
    name: ナトリウム灯
    aliases: [なとりうむとう]
    use: 霧を通しやすいだいだい色の光で，道路などを照らす。
    look: 二重の円の横に，N200 の文字
    clue: N はナトリウム（Na）。
    lookAlikes: [sym_mercury_lamp, sym_metal_halide_lamp, sym_fluorescent]

  - id: sym_lighting_duct
    name: ライティングダクト
    aliases: [らいてぃんぐだくと, ダクトレール, LD]
    use: レールの好きな位置に，照明器具を取り付けられるようにする。
    look: 小さな四角から破線が伸び，LD の文字が付く
    clue: LD は Lighting Duct。四角は電源をつなぐ端である。
    lookAlikes: [sym_downlight, sym_fluorescent, sym_raceway_mm2, sym_raceway_mm1]
    objects: [pic_lighting_duct]
