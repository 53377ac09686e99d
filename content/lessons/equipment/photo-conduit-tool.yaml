keywords: [かんべつ, こうぐ, でんせんかん, きんぞくかん, ごうせいじゅしかん, めんとり, ばりとり, ねじきり, せつだん, ベンダー, 塩ビカッタ, アンギラ]
note:
  rule: |
    管の工具は，**どの管に，どの作業で使うか**と形を組にして覚える。
    金属管の作業には，固定，切断，バリ取り，ねじ切り，曲げ，締付けがある。
    バリは切り口に残る鋭いめくれ，面取りは切り口の角を削って滑らかにすることである。
    VE 管は硬質ポリ塩化ビニル電線管のこと。手で曲がる 2種金属製可とう電線管は，プリカナイフで切る。
  tables:
    - head: [作業, 金属管, VE 管]
      rows:
        - [固定, パイプバイス, －]
        - [切断, 金切りのこ，パイプカッタ, 合成樹脂管用カッタ，金切りのこ]
        - [バリ取り, 外側は平やすり，内側はリーマとクリックボール, 面取器]
        - [ねじ切り, リード型ねじ切り器, －]
        - [曲げ, パイプベンダ, トーチランプ]
        - [締付け, パイプレンチ，ウォータポンププライヤ, －]
  items: &family
    - pic_pipe_vise
    - pic_hacksaw
    - pic_pipe_cutter
    - pic_flat_file
    - pic_reamer
    - pic_brace
    - pic_threader
    - pic_pipe_bender
    - pic_pipe_wrench
    - pic_pump_pliers
    - pic_plica_knife
    - pic_resin_pipe_cutter
    - pic_chamfer_tool
    - pic_torch
  why: 鋼の管はてこの力で曲げ，熱で軟らかくなる VE 管はあぶって曲げる。どちらも，バリが残ると電線を引き入れるときに被覆を傷つけるので，切ったら必ず面取りする。
  example: クランク形の軸の先にチャック（刃物をくわえる口）があれば，クリックボールである。リーマを付ければ金属管の面取り，羽根ぎり（木工用のきり）を付ければ木材の穴あけができる。
  trap: トーチランプで曲げるのは VE 管で，金属管や PF 管ではない。ねじなし電線管には，ねじ切り器を使わない。
  source: 電気技術者試験センター 公表問題・解答（2023年下期，2024年上期，2025年上期），denzai-kanzai.com「金属製可とう電線管（プリカチューブ）とは」
quizzes:
  - id: torch-material
    stem: 図の工具を使って曲げるものは。
    image: pic_torch
    choices:
      - text: 硬質ポリ塩化ビニル電線管
        correct: true
        reason: 熱すると軟らかくなり，冷えるとその形で固まる。
      - text: ねじなし電線管
        reason: 鋼製の管は，熱さずにパイプベンダで曲げる。
      - text: 合成樹脂製可とう電線管（PF 管）
        reason: 手で曲げられる樹脂の管なので，熱する必要がない。
      - text: 2種金属製可とう電線管
        reason: 金属製であるが，工具なしで手で曲げられる。
      - text: ライティングダクト
        reason: 曲げて使うものではなく，向きは接続用の部品で変える。
    point: トーチランプは，硬質ポリ塩化ビニル電線管（VE 管）を熱して曲げる。
    remember: VE 管は熱で，金属管はベンダで，可とう管は手で曲げる。
    source: 電気技術者試験センター 公表問題・解答（2025年上期）
  - id: brace-partner
    stem: 金属管の切り口の内側を仕上げるとき，図の工具の先端に付けるものは。
    image: pic_brace
    choices:
      - image: pic_reamer
        correct: true
        reason: 円すい形の刃を管の口に入れて回し，内側のバリを削る。
      - image: pic_hole_saw
        reason: 電動ドリルに付けて，鋼板に穴をあける刃物である。
      - image: pic_chamfer_tool
        reason: 手に持って，VE 管の切り口を削る工具である。
      - image: pic_wood_bit
        reason: 木材に穴をあける刃物で，金属管には使わない。
    point: クリックボールにリーマを付けて，金属管の内側を面取りする。
    remember: 内側はリーマ，外側は平やすり。
    source: 電気技術者試験センター 公表問題・解答（2024年上期）
  - id: threadless-needs-no-thread
    stem: ねじなし電線管の加工で，使用されることのない工具は。
    choices:
      - image: pic_threader
        correct: true
        reason: ねじなし電線管は附属品の止めねじで接続するので，ねじを切らない。
      - image: pic_pipe_bender
        reason: 管を曲げるのに使う。
      - image: pic_pipe_vise
        reason: 切断する管を固定するのに使う。
      - image: pic_reamer
        reason: 切り口の内側の面取りに使う。
      - image: pic_flat_file
        reason: 切り口の外側のバリ取りに使う。
    point: ねじなし電線管には，リード型ねじ切り器を使わない。
    remember: ねじを切るのは，薄鋼電線管と厚鋼電線管。
    source: 電気技術者試験センター 公表問題・解答（2025年上期）
items: *family
