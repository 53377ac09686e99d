keywords: [てんじょういんぺい, ゆかいんぺい, ろしゅつはいせん, ちちゅうはいせん, いってんさせん, たちあがり, ひきさげ, すどおし, じゅでんてん, ずきごう]
note:
  rule: |
    配線図では，電線が何本あっても 1 本の線で描き，**線の種類**で通す場所を表す。隠ぺいとは，天井裏や床下に隠すことである。
    **実線**は天井隠ぺい配線，**長い破線**は床隠ぺい配線，**細かい点線**は露出配線である。
    長い線と短い線が交互に並ぶ**一点鎖線**は，地中配線である。
    線を横切る短い斜線は，その数で電線の本数を表す。
    階をまたぐ所には白丸と矢印を描く。上向きは**立上り**，下向きは**引下げ**，両方なら**素通し**である。
    線の端の稲妻形は受電点，だんだん短くなる横線 3 本は接地極である。
  items:
    - sym_line_ceiling
    - sym_line_floor
    - sym_line_exposed
    - sym_line_buried
    - sym_line_floor_exposed
    - sym_wire_count
    - sym_riser_up
    - sym_riser_down
    - sym_riser_through
    - sym_service_point
    - sym_earth
    - sym_earth_terminal
  why: 平面図は建物を真上から見た図なので，天井の配線も床の配線も同じ紙の上に重なる。そこで，通す場所の違いを線の種類で描き分ける。
  example: 居間の両側の壁のコンセントが長い破線で結ばれていれば，その間は床下を通る。建物から庭の屋外灯へ伸びる一点鎖線は，地中を通る。
  trap: 床隠ぺいと露出は，どちらも切れた線である。一つ一つが長ければ床隠ぺい，点のように短ければ露出と読む。
  source: JIS C 0303
quizzes:
  - id: wire-count
    stem: 図に示す配線で，線を横切る短い斜線の数が表すものは。
    image: sym_wire_count
    choices:
      - { text: 電線の本数, correct: true, reason: 斜線一つが電線 1 本に当たる。 }
      - { text: 電線の太さ, reason: 太さは，1.6 や 5.5 のような数字を線に添えて表す。 }
      - { text: 電線管の太さ, reason: 管の太さは，(E19) のように ( ) の中の数字で表す。 }
      - { text: 分岐回路の番号, reason: 回路の番号は，円や四角で囲んだ文字で表す。 }
    point: 線を横切る斜線は，その区間を通る電線の本数を表す。
    working:
      - 配線図では，電線が何本あっても 1 本の線で描く。
      - この図は斜線が三つなので，電線は 3 本である。
    remember: 斜線は本数，数字は太さ，( ) の中は管。
    source: JIS C 0303
items:
  - sym_line_ceiling
  - sym_line_floor
  - sym_line_exposed
  - sym_line_buried
  - sym_riser_up
  - sym_riser_down
  - sym_riser_through
  - sym_service_point
  - sym_earth
  - sym_earth_terminal
