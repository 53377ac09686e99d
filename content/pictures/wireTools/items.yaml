family: 電線の工事に使う工具
items:
  - id: pic_crimper_ring_sleeve
    name: リングスリーブ用圧着工具
    aliases: [りんぐすりーぶようあっちゃくこうぐ, 圧着ペンチ]
    use: リングスリーブ（E形）で，電線相互を圧着接続するのに用いる。
    look: 柄が黄色で，口のくぼみの横に○，小，中，大の表示がある工具
    clue: 柄が黄色で，歯形に○，小，中，大の表示がある。
    lookAlikes: [pic_crimper_terminal, pic_hydraulic_crimper, pic_cable_stripper, pic_bolt_cutter]
  - id: pic_crimper_terminal
    name: 裸圧着端子用圧着工具
    aliases: [はだかあっちゃくたんしようあっちゃくこうぐ, 裸端子用圧着工具, 圧着ペンチ]
    use: 裸圧着端子や P 形スリーブを，細い電線に圧着するのに用いる。
    look: 柄が赤色で，口のくぼみの横に 1.25，2，5.5，8 の表示がある工具
    clue: 柄は赤など黄色以外で，歯形に電線の断面積の数字がある。
    lookAlikes: [pic_crimper_ring_sleeve, pic_cable_stripper, pic_wire_stripper, pic_bolt_cutter]
  - id: pic_hydraulic_crimper
    name: 手動油圧式圧着器
    aliases: [しゅどうゆあつしきあっちゃくき, 油圧式圧着工具]
    use: 太い電線に，端子やスリーブを油圧で圧着するのに用いる。
    look: 太い筒形の胴に長い柄とレバーが付き，頭の中にくぼみのある円板と突起が向き合う工具
    clue: 油圧の胴とレバーがあり，頭の中で凸と凹のダイス（型）が向き合う。
    lookAlikes: [pic_knockout_punch, pic_cable_cutter, pic_bolt_cutter, pic_crimper_ring_sleeve]
  - id: pic_pliers
    name: ペンチ
    aliases: [ぺんち, 電工ペンチ]
    use: 細い電線を切ったり，心線をつかんで曲げたりするのに用いる。
    look: ぎざぎざの付いた厚い口の根元に刃があり，2 本の柄を片手で握る工具
    clue: 厚く角ばった口の先でつかみ，根元の刃で切る。
    lookAlikes: [pic_crimper_ring_sleeve, pic_crimper_terminal, pic_resin_pipe_cutter, pic_pipe_wrench]
  - id: pic_cable_cutter
    name: ケーブルカッタ
    aliases: [けーぶるかった, ケーブルカッター]
    use: 太いケーブルや電線を，つぶさずに切断するのに用いる。
    look: 長い 2 本の柄の先に，三日月形に湾曲した 2 枚の刃が付いた工具
    clue: 三日月形の 2 枚の刃が，ケーブルを包むように閉じる。
    lookAlikes: [pic_bolt_cutter, pic_resin_pipe_cutter, pic_hydraulic_crimper, pic_pump_pliers]
  - id: pic_bolt_cutter
    name: ボルトクリッパ
    aliases: [ぼるとくりっぱ, ボルトカッタ, 番線カッタ]
    use: メッセンジャワイヤなどの硬い鋼線を切断するのに用いる。
    look: 長い 2 本の柄の先に，何本ものボルトで組んだ，短くまっすぐな厚い刃が付いた工具
    clue: 刃は短くまっすぐで厚く，頭にボルトが並ぶ。太い電線も切れる。
    lookAlikes: [pic_resin_pipe_cutter, pic_hydraulic_crimper, pic_crimper_terminal, pic_pump_pliers]
  - id: pic_electrician_knife
    name: 電工ナイフ
    aliases: [でんこうないふ, ナイフ]
    use: ケーブルの外装や電線の絶縁被覆を，削ってはぐのに用いる。
    look: 木の柄に，幅の広い短い刃を折りたためる刃物
    clue: 刃は短く厚くてまっすぐ。柄に折りたためるものが多い。
    lookAlikes: [pic_plica_knife, pic_flat_file, pic_hacksaw, pic_bolt_cutter]
  - id: pic_cable_stripper
    name: ケーブルストリッパ
    aliases: [けーぶるすとりっぱ, VVFストリッパ, VAストリッパ]
    use: VVF ケーブルの外装と絶縁被覆をむくのに用いる。
    look: 刃の合わせ目に長円形の穴が並び，2 本の柄を握る工具が 2 種類
    clue: 刃に，平形ケーブルの断面に合う長円形の穴がある。
    lookAlikes: [pic_crimper_ring_sleeve, pic_crimper_terminal, pic_bolt_cutter, pic_resin_pipe_cutter]
  - id: pic_wire_stripper
    name: ワイヤストリッパ
    aliases: [わいやすとりっぱ, ワイヤーストリッパー]
    use: 電線の絶縁被覆を，心線を傷つけずにむくのに用いる。
    look: ばねで開く 2 本の柄があり，頭の刃に大きさの違う丸い穴が並んだ工具
    clue: 刃に，心線の太さごとの小さな丸い穴が並ぶ。
    lookAlikes: [pic_crimper_ring_sleeve, pic_crimper_terminal, pic_cable_cutter, pic_pump_pliers]
  - id: pic_fish_tape
    name: 呼び線挿入器
    aliases: [よびせんそうにゅうき, 通線器, つうせんき, スチール]
    use: 電線管の中に，電線を引き入れるのに用いる。
    look: 輪の形のケースに，先端に金具の付いた長い線を巻いて収めたもの
    clue: 輪の形のケースから，先に金具の付いた腰の強い線が出る。
    lookAlikes: [pic_wire_tensioner, pic_pipe_bender, pic_wire_stripper, pic_reamer]
  - id: pic_wire_tensioner
    name: 張線器
    aliases: [ちょうせんき, シメラー]
    use: 架空の電線などを引っ張り，たるみを取るのに用いる。
    look: フックとレバーの付いた歯車からワイヤが延び，その先に線をつかむ金具がある工具
    clue: フック，歯車付きの巻取り部，電線をつかむ金具がつながる。
    lookAlikes: [pic_fish_tape, pic_knockout_punch, pic_hydraulic_crimper, pic_pipe_vise]
