family: 穴あけ・取付けの工具
items:
  - id: pic_hole_saw
    name: ホルソ
    aliases: [ほるそ, ホールソー]
    use: 電動ドリルに付けて，鋼板に管を通す穴を切り抜くのに用いる。
    look: 縁に歯が並んだカップの中心から，細いきりが突き出た刃物
    clue: 縁に歯のあるカップ形で，中心に案内のドリルがある。
    lookAlikes: [pic_reamer, pic_chamfer_tool, pic_tap, pic_knockout_punch]
  - id: pic_knockout_punch
    name: ノックアウトパンチャ
    aliases: [のっくあうとぱんちゃ, 油圧式パンチャ, ノックアウトパンチ]
    use: 金属製の盤やボックスに，油圧で穴を打ち抜くのに用いる。
    look: レバー付きのポンプとホースでつながった筒，及び大きさの違う丸い型の一式
    clue: 油圧ポンプのほかに，穴の径ごとの丸い刃型が付属する。
    lookAlikes: [pic_hydraulic_crimper, pic_wire_tensioner, pic_hole_saw, pic_pipe_bender]
  - id: pic_wood_bit
    name: 木工用ドリルビット
    aliases: [もっこうようどりるびっと, 木工用きり]
    use: 木の柱や板に，ケーブルを通す穴をあけるのに用いる。
    look: 深く大きならせんの溝があり，先端が細いねじになった棒状の刃物
    clue: 先端が細いねじで，らせんの溝が深く大きい。
    lookAlikes: [pic_concrete_bit, pic_reamer, pic_tap, pic_hole_saw]
  - id: pic_concrete_bit
    name: コンクリート用ドリルビット
    aliases: [こんくりーとようどりるびっと, コンクリートドリル]
    use: 振動ドリルに付けて，コンクリートに穴をあけるのに用いる。
    look: 浅いらせんの溝があり，先端に軸より少し幅の広い山形の刃が付いた棒状の刃物
    clue: 先端に，軸より少し幅の広い山形の超硬チップが付く。
    lookAlikes: [pic_wood_bit, pic_reamer, pic_tap, pic_hole_saw]
  - id: pic_electric_drill
    name: 電動ドリル
    aliases: [でんどうどりる, 電気ドリル]
    use: ビットやホルソを付けて，モータの力で回すのに用いる。
    look: 引き金と電源コードがあり，先端に刃物をくわえたピストル形の工具
    clue: ピストル形で，先端に刃物をくわえるチャックがある。
    lookAlikes: [pic_brace, pic_torch, pic_knockout_punch, pic_laser_marker]
  - id: pic_tap
    name: タップとタップハンドル
    aliases: [たっぷ, たっぷはんどる, タップセット]
    use: 金属板にあけた穴の内側に，めねじを切るのに用いる。
    look: ねじ山と縦の溝がある棒状の刃物と，中央に四角い穴のある横長の柄
    clue: ねじ山に縦の溝が入った刃物で，四角い端をハンドルで回す。
    lookAlikes: [pic_threader, pic_reamer, pic_wood_bit, pic_concrete_bit]
  - id: pic_hammer
    name: ハンマ
    aliases: [はんま, ハンマー, 金づち, かなづち]
    use: ステープルや接地棒を打ち込むのに用いる。
    look: 木の柄の先に，一方が平らで他方が丸い鋼の頭が付いた工具
    clue: 柄の先に，平らな打撃面をもつ重い鋼の頭が付く。
    lookAlikes: [pic_pipe_wrench, pic_pipe_bender, pic_flat_file, pic_brace]
  - id: pic_laser_marker
    name: レーザー墨出し器
    aliases: [れーざーすみだしき, レーザ墨出し器]
    use: 器具の位置を決める基準線を出すのに用いる。
    look: 3 本の短い脚で立ち，頭部に縦と横の細長い赤い窓がある筒形の機器
    clue: 3 本の脚で立ち，頭部に光の出る細長い窓が縦横にある。
    lookAlikes: [pic_lux_meter, pic_torch, pic_phase_tester, pic_voltage_detector]
