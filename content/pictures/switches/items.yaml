family: スイッチ（点滅器）
items:
  - id: pic_switch_single_pole
    name: 単極スイッチ
    aliases: [たんきょくすいっち, 片切スイッチ, かたぎりすいっち, タンブラスイッチ, 点滅器, てんめつき]
    use: 電線 1 本だけを入り切りし，照明を 1 箇所で点滅するのに用いる。
    look: 黒い印のある押し板。下の図は，左右の端子の間に接点が一つ
    clue: 接点の図は接点が一つだけ。押し板の「入」の側に印がある。
    lookAlikes: [pic_switch_two_pole, pic_switch_three_way, pic_switch_four_way]

  - id: pic_switch_two_pole
    name: 2極スイッチ
    aliases: [にきょくすいっち, 両切スイッチ, りょうぎりすいっち, 2P]
    use: 200 V の機器などへの電線 2 本を，同時に入り切りするのに用いる。
    look: 黒い印のある押し板。下の図は，破線で結ばれた二つの接点
    clue: 接点の図に，連動する接点が二つ並ぶ。
    lookAlikes: [pic_switch_single_pole, pic_switch_three_way, pic_switch_four_way, pic_switch_delay]

  - id: pic_switch_three_way
    name: 3路スイッチ
    aliases: [さんろすいっち, 三路スイッチ]
    use: 2 個を一組にして，照明を 2 箇所で点滅するのに用いる。
    look: 印のない押し板。下の図は，端子 0 が端子 1 又は 3 へ切り替わる接点
    clue: 接点の図は，端子 0 が 1 と 3 のどちらかにつながる。押し板に印はない。
    lookAlikes: [pic_switch_four_way, pic_switch_single_pole, pic_switch_pilot_lamp, pic_switch_two_pole]

  - id: pic_switch_four_way
    name: 4路スイッチ
    aliases: [よんろすいっち, 四路スイッチ]
    use: 3 箇所以上で照明を点滅する回路の，中間のスイッチに用いる。
    look: 印のない押し板。下の図は，端子 1・3 と 2・4 が平行又は交差につながる接点
    clue: 接点の図は端子が 1〜4 の四つで，平行と交差が切り替わる。
    lookAlikes: [pic_switch_three_way, pic_switch_two_pole, pic_switch_single_pole, pic_switch_pilot_lamp]

  - id: pic_switch_locator_lamp
    name: 位置表示灯内蔵スイッチ
    aliases: [いちひょうじとうないぞうすいっち, 位置表示灯を内蔵する点滅器, ほたるスイッチ]
    use: 「切」のときに光り，暗い所でスイッチの場所を示すのに用いる。
    look: 小さな窓のある押し板。下の図は，接点と並列につながるランプ
    clue: 接点の図で，ランプ（○）が接点と並列に入る。
    lookAlikes: [pic_switch_pilot_lamp, pic_switch_three_way, pic_switch_two_pole]

  - id: pic_switch_pilot_lamp
    name: 確認表示灯内蔵スイッチ
    aliases: [かくにんひょうじとうないぞうすいっち, 確認表示灯を内蔵する点滅器, パイロットスイッチ]
    use: 「入」のときに光り，換気扇などが運転中であることを示すのに用いる。
    look: 大きな窓のある押し板。下の図は，端子 0 と 1 の間に接点，1 と 3 の間にランプ
    clue: 接点の図で，ランプ（○）が接点の先の端子 1 と，端子 3 の間に入る。
    lookAlikes: [pic_switch_locator_lamp, pic_switch_three_way, pic_switch_four_way]

  - id: pic_switch_delay
    name: 遅延スイッチ
    aliases: [ちえんすいっち, 遅れスイッチ, おくれすいっち]
    use: 「切」にしてからしばらく後に，換気扇や照明を止めるのに用いる。
    look: 黒い印のある押し板。下の図は，「遅れ機構」の枠と破線で結ばれた接点
    clue: 接点の図に「遅れ機構」の枠がある。
    lookAlikes: [pic_switch_pilot_lamp, pic_switch_locator_lamp, pic_switch_three_way, pic_switch_two_pole]

  - id: pic_dimmer
    name: 調光器
    aliases: [ちょうこうき, ライトコントロール, ライコン]
    use: 照明の明るさを調節するのに用いる。
    look: 取付枠に付いた丸いつまみ。周りに目盛と「暗」「明」の文字
    clue: 回すつまみがあり，明暗の目盛と容量（W）の表示が付く。
    lookAlikes: [pic_switch_motion, pic_photo_switch, pic_remote_switch, pic_switch_delay]

  - id: pic_switch_motion
    name: 熱線式自動スイッチ
    aliases: [ねっせんしきじどうすいっち, 人感センサ, じんかんせんさ, RAS]
    use: 人の動きを検知して，照明を自動で点滅するのに用いる。
    look: 取付枠に付いた乳白色の丸いレンズと，「切」「自動」「連続入」の切換つまみ
    clue: 壁に埋め込む形で，細かく区切られた曲面のレンズがある。
    lookAlikes: [pic_photo_switch, pic_dimmer, pic_remote_switch, pic_time_switch]

  - id: pic_photo_switch
    name: 自動点滅器
    aliases: [じどうてんめつき, 光電式自動点滅器, こうでんしき, EEスイッチ]
    use: 外が暗くなると屋外灯をつけ，明るくなると消すのに用いる。
    look: 乳白色のカバーと電線 3 本が付いた筒形のものと，乳白色の窓がある壁付けの箱形のもの
    clue: 屋外用のケースに，光を受ける滑らかな乳白色の窓がある。
    lookAlikes: [pic_switch_motion, pic_dimmer, pic_time_switch, pic_remote_switch]

  - id: pic_switch_weatherproof
    name: 防雨形スイッチ
    aliases: [ぼううがたすいっち, 防水スイッチ, WP]
    use: 雨のかかる屋外の壁で，照明などを手で入り切りするのに用いる。
    look: パッキンを挟んだ箱。ON と OFF の押し板が透明な軟らかいカバーで覆われている
    clue: 押し板をカバーで覆い，ふたの合わせ目をパッキンでふさいである。
    lookAlikes: [pic_dimmer, pic_receptacle_weatherproof, pic_starter_push_button, pic_cord_switch]

  - id: pic_remote_switch
    name: リモコンスイッチ
    aliases: [りもこんすいっち]
    use: リモコンリレーを 1 回路分だけ操作するのに用いる。
    look: 平らな押しボタンが一つあり，その上に緑と赤の小さなランプが並ぶ
    clue: 押しボタン一つに，緑（切）と赤（入）の表示灯が一つずつ付く。
    lookAlikes: [pic_starter_push_button, pic_dimmer, pic_switch_motion, pic_switch_delay]

  - id: pic_remote_selector
    name: リモコンセレクタスイッチ
    aliases: [りもこんせれくたすいっち]
    use: 多数の照明回路のリレーを，1 箇所でまとめて操作するのに用いる。
    look: 1 枚の金属プレートに，緑と赤のランプが付いた押しボタンが六つ並ぶ
    clue: 緑と赤の表示灯が付いた押しボタンが，回路の数だけ並ぶ。
    lookAlikes: [pic_starter_push_button, pic_leakage_fire_alarm, pic_time_switch, pic_dimmer]

  - id: pic_cord_switch
    name: コードスイッチ
    aliases: [こーどすいっち, 中間スイッチ, ちゅうかんすいっち]
    use: 電気スタンドなどのコードの途中で，電源を入り切りするのに用いる。
    look: 「入」「切」の押し板がある小さな長円形のケース。両端から平形の線が出ている
    clue: 壁に付ける枠がなく，両端からコードが出る。
    lookAlikes: [pic_switch_weatherproof, pic_float_switch, pic_remote_switch, pic_dimmer]

  - id: pic_pilot_lamp
    name: 確認表示灯（パイロットランプ）
    aliases: [かくにんひょうじとう, ぱいろっとらんぷ, PL]
    use: 別のスイッチと並べて取り付け，電源や負荷の状態を光で示すのに用いる。
    look: 連用器具 1 個分の大きさで，正面は赤い半透明のカバーだけ
    clue: 正面は光るカバーだけで，押す所も差込口もない。
    lookAlikes: [pic_switch_single_pole, pic_remote_switch, pic_switch_motion, pic_dimmer]
