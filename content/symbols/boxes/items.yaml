family: ボックス・盤の図記号
items:
  - id: sym_vvf_box
    name: VVF用ジョイントボックス
    aliases: [ぶいぶいえふようじょいんとぼっくす]
    use: VVF ケーブルどうしの接続部を収める。
    look: 円の中に，斜めの平行線が 3 本
    clue: 円に斜線。四角のボックスと形で区別する。
    lookAlikes: [sym_pull_box, sym_remote_selector, sym_panelboard, sym_receptacle_ceiling]
    objects: [pic_vvf_joint_box]

  - id: sym_joint_box
    name: ジョイントボックス（アウトレットボックス）
    aliases: [じょいんとぼっくす, あうとれっとぼっくす]
    use: 電線管やケーブルを引き込んで，中で電線を接続する。
    look: 中に何もない正方形
    clue: 何も描かない四角。×が入るとプルボックスになる。
    lookAlikes: [sym_pull_box, sym_vvf_box, sym_switchboard, sym_panelboard]
    objects: [pic_outlet_box, pic_concrete_box]

  - id: sym_pull_box
    name: プルボックス
    aliases: [ぷるぼっくす]
    use: 多数の電線管が集まる所で，電線の引入れを容易にする。
    look: 正方形の中に，対角線が 2 本
    clue: 正方形に×。横長なら配電盤である。
    lookAlikes: [sym_joint_box, sym_vvf_box, sym_switchboard, sym_control_board]
    objects: [pic_pull_box]

  - id: sym_panelboard
    name: 分電盤
    aliases: [ぶんでんばん]
    use: 遮断器を収め，幹線から分岐回路へ電気を分ける。
    look: 横長の長方形を対角線で分け，片側を黒く塗る
    clue: 半分だけ黒い。「半分の分」と覚える。
    lookAlikes: [sym_switchboard, sym_control_board, sym_pull_box]

  - id: sym_switchboard
    name: 配電盤
    aliases: [はいでんばん]
    use: 受けた電気を，幹線で各所の盤へ送る。
    look: 横長の長方形に対角線が 2 本で，塗りはない
    clue: 横長に×で，どこも塗らない。
    lookAlikes: [sym_panelboard, sym_control_board, sym_pull_box]

  - id: sym_control_board
    name: 制御盤
    aliases: [せいぎょばん]
    use: 電磁開閉器などを収め，電動機を運転したり止めたりする。
    look: 横長の長方形に対角線が 2 本で，左右の三角を黒く塗る
    clue: 黒いちょうネクタイの形。凡例で動力分電盤とする図面もある。
    lookAlikes: [sym_panelboard, sym_switchboard, sym_pull_box, sym_remote_relay_bank]
