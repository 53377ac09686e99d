family: 照明器具・換気扇
items:
  - id: pic_pendant
    name: ペンダント
    aliases: [ぺんだんと, ペンダントライト, コードペンダント]
    use: 1 個の電灯を，天井からコードでつり下げて照らすのに用いる。
    look: 天井から 1 本のコードで下がる，半球形のかさの照明器具
    clue: コードや鎖で，天井からかさをつり下げる。
    lookAlikes: [pic_chandelier, pic_ceiling_light, pic_downlight, pic_wall_light]
  - id: pic_chandelier
    name: シャンデリヤ
    aliases: [しゃんでりや, シャンデリア]
    use: 多数の電灯で，部屋を飾りながら照らすのに用いる。
    look: 金色の 5 本の腕の先に，ガラスのかさが付いた照明器具
    clue: 飾りのある何本もの腕に，電灯が付く。
    lookAlikes: [pic_pendant, pic_ceiling_light, pic_downlight, pic_wall_light]
  - id: pic_ceiling_light
    name: シーリング（天井直付）
    aliases: [しーりんぐ, てんじょうじかづけ, シーリングライト]
    use: 天井面に密着させて取り付け，部屋全体を照らすのに用いる。
    look: 乳白色のカバーで覆われた，薄く丸い照明器具
    clue: 薄く丸いカバー形で，つり下げる部分も埋め込む部分もない。
    lookAlikes: [pic_pendant, pic_chandelier, pic_downlight, pic_ceiling_vent_fan]
  - id: pic_downlight
    name: 埋込器具（ダウンライト）
    aliases: [うめこみきぐ, だうんらいと]
    use: 天井の穴に埋め込んで，下を照らすのに用いる。
    look: 白い丸い枠の奥に光源があり，筒形の胴の両側に板ばねが付いた照明器具
    clue: 天井裏に隠れる筒形の胴と，取付け用の板ばねがある。
    lookAlikes: [pic_ceiling_light, pic_pendant, pic_wall_light, pic_ceiling_vent_fan]
  - id: pic_wall_light
    name: 壁付灯
    aliases: [かべつきとう, ブラケット, ブラケットライト]
    use: 壁面から張り出して取り付け，廊下や玄関を照らすのに用いる。
    look: 縦の台座から横へ腕が延び，上向きのガラスのかさを支える照明器具
    clue: 垂直な台座から，灯具が横へ張り出す。
    lookAlikes: [pic_pendant, pic_chandelier, pic_ceiling_light, pic_downlight]
  - id: pic_fluorescent_fixture
    name: 蛍光灯
    aliases: [けいこうとう, 蛍光灯器具, 逆富士]
    use: 直管ランプで，事務所や作業場を広く照らすのに用いる。
    look: 細長い本体に，白い直管が 2 本並んだ照明器具
    clue: 細長い本体に，直管のランプが付く。
    lookAlikes: [pic_downlight, pic_pendant, pic_exit_sign, pic_chandelier]
  - id: pic_fluorescent_pull_switch
    name: プルスイッチ付蛍光灯
    aliases: [ぷるすいっちつきけいこうとう, ひも付き]
    use: ひもを引いて点滅する，直管ランプの照明に用いる。
    look: 細長い本体に白い直管が 2 本並び，中央からひもが下がった照明器具
    clue: 直管の器具から，点滅用の引きひもが下がる。
    lookAlikes: [pic_pendant, pic_pull_socket, pic_downlight, pic_exit_sign]
  - id: pic_exit_sign
    name: 誘導灯
    aliases: [ゆうどうとう, 避難口誘導灯]
    use: 火災などのとき，避難口や避難の方向を示すのに用いる。
    look: 緑色の地に，戸口へ走る人の絵がある箱形の器具
    clue: 緑と白の表示面に，走る人の絵や矢印がある。
    lookAlikes: [pic_downlight, pic_ceiling_light, pic_ventilation_fan, pic_pendant]
  - id: pic_ceiling_rose_square
    name: 引掛シーリング（角形）
    aliases: [ひっかけしーりんぐ, かくがた, 引掛シーリングローゼット]
    use: 天井に付け，照明器具のプラグを差して回し，接続するのに用いる。
    look: 弧状の穴が 2 個向き合う，白い直方体の器具
    clue: 四角い本体に，弧状の差込み穴が 2 個ある。
    lookAlikes: [pic_lamp_receptacle, pic_waterproof_socket, pic_key_socket, pic_glow_starter]
  - id: pic_ceiling_rose_round
    name: 引掛シーリング（丸形）
    aliases: [ひっかけしーりんぐ, まるがた, 引掛ローゼット]
    use: 天井に付け，照明器具のプラグを差して回し，接続するのに用いる。
    look: 弧状の穴が 2 個向き合う，白い円形の器具が 2 種類
    clue: 丸い本体に，弧状の差込み穴が 2 個ある。金具付きもある。
    lookAlikes: [pic_lamp_receptacle, pic_waterproof_socket, pic_pull_socket, pic_downlight]
  - id: pic_lamp_receptacle
    name: ランプレセプタクル
    aliases: [らんぷれせぷたくる, レセップ]
    use: 壁や天井にねじで固定し，電球を取り付けるのに用いる。
    look: 白い円形の台に，ねじ込みの受口と 2 個の端子ねじがある器具
    clue: 平らな台の上に，電球の受口と端子ねじがある。
    lookAlikes: [pic_waterproof_socket, pic_key_socket, pic_pull_socket, pic_ceiling_rose_round]
  - id: pic_waterproof_socket
    name: 線付防水ソケット
    aliases: [せんつきぼうすいそけっと, 防水ソケット]
    use: 雨のかかる屋外の臨時配線で，電球をつり下げるのに用いる。
    look: フックの付いた接続部から，白と黒の 2 本の線で黒い受口が下がる器具
    clue: 黒い受口から 2 本の線が直接出ていて，スイッチがない。
    lookAlikes: [pic_key_socket, pic_pull_socket, pic_lamp_receptacle, pic_ceiling_rose_round]
  - id: pic_key_socket
    name: キーソケット
    aliases: [きーそけっと]
    use: コードでつるした電球を，つまみを回して点滅するのに用いる。
    look: コードで下がる黒い受口の横に，平たいつまみが付いた器具
    clue: 受口の横に，点滅用の平たいつまみ（キー）が出ている。
    lookAlikes: [pic_pull_socket, pic_waterproof_socket, pic_lamp_receptacle, pic_ceiling_rose_square]
  - id: pic_pull_socket
    name: プルソケット
    aliases: [ぷるそけっと]
    use: コードでつるした電球を，ひもを引いて点滅するのに用いる。
    look: コードで下がる黒い受口の横から，細い鎖が垂れた器具
    clue: 受口の横から，点滅用のひもや鎖が下がる。
    lookAlikes: [pic_key_socket, pic_waterproof_socket, pic_lamp_receptacle, pic_ceiling_rose_square]
  - id: pic_glow_starter
    name: 点灯管
    aliases: [てんとうかん, グロースタータ, グローランプ]
    use: 蛍光灯の放電を始動させるのに用いる。
    look: FG-1E と表示されたねじ口金の小さな筒と，FG-4P と表示された 2 本ピンの小さな筒
    clue: 指先ほどの筒で，ねじ込みの口金か 2 本のピンが付く。
    lookAlikes: [pic_key_socket, pic_waterproof_socket, pic_lamp_receptacle]
  - id: pic_ventilation_fan
    name: 換気扇（壁付）
    aliases: [かんきせん, かべつき, プロペラファン]
    use: 壁の開口に取り付け，室内の空気を直接外へ出すのに用いる。
    look: 四角い枠の中に，5 枚の羽根が見える機器
    clue: 四角い枠の中に，プロペラ形の羽根が見える。
    lookAlikes: [pic_ceiling_vent_fan, pic_downlight, pic_ceiling_light, pic_exit_sign]
  - id: pic_ceiling_vent_fan
    name: 天井付換気扇
    aliases: [てんじょうつきかんきせん, 天井扇, ダクト用換気扇]
    use: 天井に埋め込み，ダクトを通して排気するのに用いる。
    look: 下面に白い格子があり，金属の箱の横から太い筒が出た機器
    clue: 下面が格子で，箱の横にダクトをつなぐ筒がある。
    lookAlikes: [pic_ventilation_fan, pic_downlight, pic_ceiling_light, pic_exit_sign]
