family: ボックス・カバー
items:
  - id: pic_outlet_box
    name: アウトレットボックス
    aliases: [あうとれっとぼっくす, ジョイントボックス, 四角ボックス]
    use: 柱や天井の下地に固定し，電線の接続にも照明器具の取付けにも用いる。
    look: 底と側面に丸い打抜き跡が並ぶ，浅い正方形の金属の箱
    clue: 浅い正方形で，ノックアウト（打抜き穴）が並び，ねじ止めの耳は内向き。
    lookAlikes: [pic_pull_box, pic_concrete_box, pic_vvf_joint_box, pic_exposed_switch_box_resin]
  - id: pic_pull_box
    name: プルボックス
    aliases: [ぷるぼっくす]
    use: 太い電線管が多数集まる場所で，電線の引入れを容易にするのに用いる。
    look: 平らなふたを四隅のねじで留める，側面に穴のない大きな金属の箱
    clue: 大形でノックアウトがなく，平らなふたを四隅でねじ止めする。
    lookAlikes: [pic_concrete_box, pic_vvf_joint_box, pic_exposed_switch_box_steel, pic_outlet_box]
  - id: pic_vvf_joint_box
    name: VVF用ジョイントボックス
    aliases: [ぶいぶいえふようじょいんとぼっくす, 端子なしジョイントボックス]
    use: 平形ケーブル相互の接続部分にかぶせて，保護するのに用いる。
    look: 黒い台に，すそがくし状になった透明なカバーをかぶせたもの
    clue: 台と透明な樹脂のカバーからなり，電線管をつなぐ穴がない。
    lookAlikes: [pic_outlet_box, pic_pull_box, pic_flush_switch_box_resin, pic_concrete_box]
  - id: pic_concrete_box
    name: コンクリートボックス
    aliases: [こんくりーとぼっくす, 八角ボックス, はっかく]
    use: コンクリートへの埋込み専用の箱で，天井の型枠に固定して用いる。
    look: 縁から2枚の耳が外へ張り出した，八角形の深い金属の箱
    clue: 八角形が多く，型枠に固定する耳が外向きに出る。
    lookAlikes: [pic_outlet_box, pic_pull_box, pic_flush_switch_box_steel, pic_vvf_joint_box]
  - id: pic_exposed_switch_box_steel
    name: ねじなし電線管用露出スイッチボックス
    aliases: [ねじなしでんせんかんようろしゅつすいっちぼっくす]
    use: 露出したねじなし電線管をつなぎ，スイッチやコンセントを取り付けるのに用いる。
    look: 止めねじの付いた管の差込口が突き出た，銀色の長方形の箱
    clue: 金属製で，止めねじの付いた管の差込口（ハブ）が突き出る。
    lookAlikes: [pic_exposed_switch_box_resin, pic_flush_switch_box_steel, pic_flush_switch_box_resin, pic_concrete_box]
  - id: pic_exposed_switch_box_resin
    name: 合成樹脂管用露出スイッチボックス
    aliases: [ごうせいじゅしかんようろしゅつすいっちぼっくす, VE管用]
    use: 露出した合成樹脂管をつなぎ，スイッチやコンセントを取り付けるのに用いる。
    look: ねじのない管の差込口が突き出た，つやの少ない灰色の長方形の箱
    clue: 樹脂製で，突き出た管の差込口（ハブ）に止めねじがない。
    lookAlikes: [pic_exposed_switch_box_steel, pic_flush_switch_box_resin, pic_flush_switch_box_steel, pic_vvf_joint_box]
  - id: pic_flush_switch_box_resin
    name: 埋込スイッチボックス（合成樹脂製）
    aliases: [うめこみすいっちぼっくす, 住宅用スイッチボックス, ケーブル配線用スイッチボックス]
    use: 木造住宅の壁に埋め込む樹脂の箱で，スイッチやコンセントの取付けに用いる。
    look: 側面にひだと細長い穴が多数ある，黒い長方形の箱
    clue: 黒い樹脂製で，ひだや穴が多く，管の差込口は突き出ていない。
    lookAlikes: [pic_exposed_switch_box_resin, pic_flush_switch_box_steel, pic_exposed_switch_box_steel, pic_vvf_joint_box]
  - id: pic_flush_switch_box_steel
    name: 埋込スイッチボックス（金属製）
    aliases: [うめこみすいっちぼっくす, 1個用スイッチボックス]
    use: 壁に埋め込む箱で，金属管もつなげ，スイッチやコンセントの取付けに用いる。
    look: 丸い打抜き跡があり，短い辺の中央に耳が付いた，細長い金属の箱
    clue: 細長い金属の箱で，ノックアウトがあり，管の差込口は突き出ていない。
    lookAlikes: [pic_exposed_switch_box_steel, pic_flush_switch_box_resin, pic_concrete_box, pic_pull_box]
  - id: pic_plaster_cover
    name: 塗りしろカバー
    aliases: [ぬりしろかばー, 塗代カバー, スイッチカバー]
    use: 埋め込んだボックスの前面に付け，開口を壁の仕上げ面に合わせるのに用いる。
    look: 中央の小判形の窓の縁が一段盛り上がった，正方形の金属板
    clue: 正方形の板で，中央の窓の縁が壁材の厚みの分だけ盛り上がる。
    lookAlikes: [pic_mounting_frame, pic_ring_reducer, pic_pull_box, pic_concrete_box]
  - id: pic_mounting_frame
    name: 埋込連用取付枠
    aliases: [うめこみれんようとりつけわく, 連用枠]
    use: 埋込形のスイッチやコンセントを3個まではめ込み，ボックスに固定するのに用いる。
    look: 長い窓の両側に小さな爪が並ぶ，薄く細長い金属の枠
    clue: 薄く細長い枠で，器具を留める爪が上・中・下の3か所にある。
    lookAlikes: [pic_plaster_cover, pic_saddle, pic_cable_rack, pic_ring_reducer]
