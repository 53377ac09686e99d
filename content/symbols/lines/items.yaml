family: 配線の図記号
items:
  - id: sym_line_ceiling
    name: 天井隠ぺい配線
    aliases: [てんじょういんぺいはいせん, 実線]
    use: 天井裏など，見えない所を通す配線を表す。
    look: 切れ目のない 1 本の線
    clue: 実線。配線図でいちばん多く使われる。
    lookAlikes: [sym_line_floor, sym_line_exposed, sym_line_buried]

  - id: sym_line_floor
    name: 床隠ぺい配線
    aliases: [ゆかいんぺいはいせん, 破線]
    use: 床下や床の中を通す配線を表す。
    look: 長めの線が，すき間をあけて並ぶ
    clue: 長めの破線。細かい点線と見比べる。
    lookAlikes: [sym_line_exposed, sym_line_ceiling, sym_line_buried]

  - id: sym_line_exposed
    name: 露出配線
    aliases: [ろしゅつはいせん, 点線]
    use: 壁や天井の表面に沿わせる，目に見える配線を表す。
    look: ごく短い線が，細かく並ぶ
    clue: 細かい点線。床隠ぺいの破線より一つ一つが短い。
    lookAlikes: [sym_line_floor, sym_line_ceiling, sym_line_buried]

  - id: sym_line_buried
    name: 地中配線
    aliases: [ちちゅうはいせん, 地中埋設配線, 一点鎖線]
    use: 地面の下に埋める配線を表す。電線にはケーブルを使う。
    look: 長い線と短い線が，一つずつ交互に並ぶ
    clue: 一点鎖線。屋外灯や別棟へ向かう線に多い。
    lookAlikes: [sym_line_floor, sym_line_exposed, sym_line_ceiling]

  - id: sym_line_floor_exposed
    name: 床面露出配線
    aliases: [ゆかめんろしゅつはいせん, 二点鎖線]
    use: 床の表面に沿わせる配線を表す。
    look: 長い線の間に，短い線が二つずつ入る
    clue: 二点鎖線。短い線が一つなら地中配線である。
    lookAlikes: [sym_line_buried, sym_line_floor, sym_line_ceiling]

  - id: sym_wire_count
    name: 電線 3 本の配線
    aliases: [でんせんのほんすう, 電線数, 条数, 斜線]
    use: その区間を通る電線の本数を示す。
    look: 線を横切る短い斜線が三つ
    clue: 斜線の数が，そのまま電線の本数になる。
    lookAlikes: [sym_riser_through, sym_service_point, sym_earth]

  - id: sym_riser_up
    name: 立上り
    aliases: [たちあがり]
    use: 配線がその位置から上の階へ向かうことを表す。
    look: 小さな白丸から，右上へ矢印が出る
    clue: 矢印が上向きだけ。
    lookAlikes: [sym_riser_down, sym_riser_through, sym_service_point, sym_dimmer]

  - id: sym_riser_down
    name: 引下げ
    aliases: [ひきさげ]
    use: 配線がその位置から下の階へ向かうことを表す。
    look: 小さな白丸から，左下へ矢印が出る
    clue: 矢印が下向きだけ。
    lookAlikes: [sym_riser_up, sym_riser_through, sym_service_point, sym_earth]

  - id: sym_riser_through
    name: 素通し
    aliases: [すどおし]
    use: 配線がその階を通り抜けて，上下の階を結ぶことを表す。
    look: 小さな白丸から，右上と左下へ矢印が出る
    clue: 矢印が上下の両方に付く。
    lookAlikes: [sym_riser_up, sym_riser_down, sym_service_point, sym_dimmer]

  - id: sym_service_point
    name: 受電点
    aliases: [じゅでんてん, 引込口, ひきこみぐち]
    use: 電力会社の引込線から電気を受ける位置を表す。
    look: 線の端が，稲妻のように折れ曲がる
    clue: 線の端のジグザグ。そばに 1φ3W などの電気方式を書く。
    lookAlikes: [sym_earth, sym_riser_up, sym_riser_down]

  - id: sym_earth
    name: 接地極
    aliases: [せっちきょく, アース, あーす]
    use: 大地に埋めて，漏れた電気を逃がす電極を表す。
    look: 縦線の下に，だんだん短くなる横線が 3 本
    clue: 3 本の横線だけで，円で囲まない。
    lookAlikes: [sym_earth_terminal, sym_service_point, sym_capacitor, sym_riser_down]
    objects: [pic_earth_rod]

  - id: sym_earth_terminal
    name: 接地端子
    aliases: [せっちたんし, アースターミナル]
    use: 接地線をつなぐための端子を表す。
    look: 円の中に，縦線とだんだん短くなる横線が 3 本
    clue: 接地極の形を円で囲む。
    lookAlikes: [sym_earth, sym_service_point, sym_capacitor, sym_pendant]
