family: 管の工事に使う工具
items:
  - id: pic_pipe_vise
    name: パイプバイス
    aliases: [ぱいぷばいす, パイプ万力, まんりき]
    use: 加工する金属管を，動かないように固定するのに用いる。
    look: 門形の枠の中で，ぎざぎざの付いた V 字形のあごを，T 字形のハンドルで上下させる台付きの工具
    clue: 門形の枠と T 字形のハンドルがあり，V 字形のあごで管を挟む。
    lookAlikes: [pic_pipe_cutter, pic_threader, pic_pipe_bender, pic_reamer]
  - id: pic_hacksaw
    name: 金切りのこ
    aliases: [かなきりのこ, 金のこ, 弓のこ]
    use: 電線管や太い電線を，ひいて切断するのに用いる。
    look: コの字形の枠に，細かい歯の薄い刃を張った，柄のある工具
    clue: 弓形の枠に，目の細かい薄いのこ刃を張ってある。
    lookAlikes: [pic_flat_file, pic_brace, pic_pipe_bender, pic_threader]
  - id: pic_pipe_cutter
    name: パイプカッタ
    aliases: [ぱいぷかった, パイプカッター]
    use: 金属管の周りを回して，管を切断するのに用いる。
    look: C 字形の枠に円板状の刃と 2 個のローラがあり，ねじの軸に T 字形のハンドルが付いた工具
    clue: C 字形の枠の中で，円板の刃とローラが向き合う。
    lookAlikes: [pic_pipe_vise, pic_pipe_wrench, pic_threader, pic_pipe_bender]
  - id: pic_flat_file
    name: 平やすり
    aliases: [ひらやすり, やすり]
    use: 金属管の切り口を平らに削り，外側のバリを取るのに用いる。
    look: 細かい網目が刻まれた細長い鋼の板に，木の柄が付いた工具
    clue: 平らな鋼の板の全面に，細かい目が刻まれている。
    lookAlikes: [pic_hacksaw, pic_plica_knife, pic_threader, pic_electrician_knife]
  - id: pic_reamer
    name: リーマ
    aliases: [りーま, リーマー, バーリングリーマ]
    use: 金属管の切り口の内側を削り，面取りするのに用いる。
    look: 縦に何本も刃が並んだ円すい形の頭に，端の四角い軸が付いた刃物
    clue: 円すい形で縦に刃が並ぶ。クリックボールに付けて回す。
    lookAlikes: [pic_hole_saw, pic_wood_bit, pic_concrete_bit, pic_tap]
  - id: pic_brace
    name: クリックボール
    aliases: [くりっくぼーる, くりこぎり]
    use: リーマや羽根ぎりを先端に付けて，手で回すのに用いる。
    look: コの字形に曲がった軸の一端に刃物をくわえる口，他端に丸い当て木が付いた工具
    clue: クランク形の軸の先に，刃物をくわえるチャックがある。
    lookAlikes: [pic_hacksaw, pic_pipe_bender, pic_threader, pic_pipe_cutter]
  - id: pic_threader
    name: リード型ねじ切り器
    aliases: [りーどがたねじきりき, ねじ切り器, ダイス]
    use: 金属管の端の外側に，ねじを切るのに用いる。
    look: 長い柄の先に丸い頭があり，中央の穴に向けて一対の刃を取り付けた工具
    clue: 丸い頭の中央の穴に，ダイス（ねじを切る刃）がのぞく。
    lookAlikes: [pic_pipe_bender, pic_pipe_cutter, pic_pipe_wrench, pic_pipe_vise]
  - id: pic_pipe_bender
    name: パイプベンダ
    aliases: [ぱいぷべんだ, ベンダー, ヒッキー]
    use: 金属管を，てこの力で曲げるのに用いる。
    look: 長い棒の先に，弧状の受けとかぎ形の爪をもつ金属の頭が付いた工具
    clue: 長い柄の先に，管を掛ける爪と弧状の受けがある。刃はない。
    lookAlikes: [pic_threader, pic_pipe_wrench, pic_pipe_cutter, pic_torch]
  - id: pic_pipe_wrench
    name: パイプレンチ
    aliases: [ぱいぷれんち, パイレン]
    use: 金属管やカップリングを回して締めるのに用いる。
    look: 1 本の柄の先に，ぎざぎざの付いた横向きの口と，調整用の丸いナットがある工具
    clue: 柄は 1 本。歯の付いた横向きの口を，丸いナットで開閉する。
    lookAlikes: [pic_pipe_cutter, pic_pipe_bender, pic_threader, pic_resin_pipe_cutter]
  - id: pic_pump_pliers
    name: ウォータポンププライヤ
    aliases: [うぉーたぽんぷぷらいや, ウォーターポンププライヤー, アンギラ]
    use: ロックナットなどをつかんで，締め付けるのに用いる。
    look: 長い 2 本の柄に対して口が斜めを向き，支点に波形の長い穴がある工具
    clue: 口が斜めを向き，支点をずらして開き幅を変えられる。
    lookAlikes: [pic_resin_pipe_cutter, pic_cable_cutter, pic_bolt_cutter, pic_crimper_terminal]
  - id: pic_plica_knife
    name: プリカナイフ
    aliases: [ぷりかないふ]
    use: 2種金属製可とう電線管を切断するのに用いる。
    look: 木の柄に，刃先が波形の長い刃を固定した刃物
    clue: 波形の長い刃をもち，電工ナイフと違って折りたためない。
    lookAlikes: [pic_electrician_knife, pic_flat_file, pic_chamfer_tool, pic_pipe_cutter]
  - id: pic_resin_pipe_cutter
    name: 合成樹脂管用カッタ
    aliases: [ごうせいじゅしかんようかった, 塩ビカッタ, えんびかった]
    use: 硬質ポリ塩化ビニル電線管を切断するのに用いる。
    look: 幅の広い 1 枚の刃と半円形の受けをもつ，2 本の柄を握る工具
    clue: 幅の広い 1 枚の刃と，管を載せる半円形の受けがある。
    lookAlikes: [pic_cable_cutter, pic_crimper_terminal, pic_bolt_cutter, pic_pump_pliers]
  - id: pic_chamfer_tool
    name: 面取器
    aliases: [めんとりき, 面取り器]
    use: 硬質ポリ塩化ビニル電線管の切り口の角を削るのに用いる。
    look: 短い筒の中に，刃が放射状に並んだ工具
    clue: コップ形の筒の中に，刃が放射状に並ぶ。軸はない。
    lookAlikes: [pic_hole_saw, pic_resin_pipe_cutter, pic_threader, pic_torch]
  - id: pic_torch
    name: トーチランプ
    aliases: [とーちらんぷ, ガストーチランプ, ガスバーナ]
    use: 硬質ポリ塩化ビニル電線管を，熱して曲げるのに用いる。
    look: 缶の上に，つまみと金属の筒先が付いた器具が 2 種類
    clue: ガスの容器の上に，炎の出る火口と調整つまみが付く。
    lookAlikes: [pic_pipe_bender, pic_resin_pipe_cutter, pic_chamfer_tool, pic_laser_marker]
