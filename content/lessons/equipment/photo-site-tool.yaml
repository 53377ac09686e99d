keywords: [かんべつ, こうぐ, あなあけ, すみだし, はねぎり, しんどうどりる, もっこう, めねじ, ホールソー, パンチャー]
note:
  rule: |
    穴あけの工具は，**相手の材料**で決まる。刃物は先端の形で見分ける。
    ビットとは，電動ドリルの先に付け替える刃物のこと。振動ドリルは，回転に打撃を加える電動ドリルである。
    墨出しとは，器具を付ける位置の基準線を壁や天井に示すことで，レーザー墨出し器は水平と垂直の線を光で映す。
  tables:
    - head: [作業, 工具]
      rows:
        - [鋼板に管を通す穴をあける, ホルソ，ノックアウトパンチャ]
        - [木材に穴をあける, 木工用ドリルビット，羽根ぎり]
        - [コンクリートに穴をあける, 振動ドリルとコンクリート用ドリルビット]
        - [穴の内側にねじ（めねじ）を切る, タップ]
        - [ステープルや接地棒を打ち込む, ハンマ]
  items: &family
    - pic_hole_saw
    - pic_knockout_punch
    - pic_wood_bit
    - pic_concrete_bit
    - pic_electric_drill
    - pic_tap
    - pic_hammer
    - pic_laser_marker
  why: 薄い鋼板は，円周だけを切れば大きな穴が抜ける。木材用は先のねじで食い込み，深い溝でくずを出す。コンクリート用は，硬いチップで砕きながら進む。
  example: 鋼製のプルボックスに電線管をつなぐ穴は，電動ドリルにホルソを付けて切り抜くか，ノックアウトパンチャで打ち抜く。
  trap: リーマは管の面取り用で，穴あけには使わない。タップは穴の内側に，リード型ねじ切り器は管の外側にねじを切る。
  source: 電気技術者試験センター 公表問題・解答（2023年上期，2024年下期），sakusakuec.com「タップハンドルとは」，monotsukuri.net「レーザー墨出し器」
quizzes:
  - id: hole-in-steel
    stem: 鋼板製のプルボックスに，電線管を通す穴をあける。電動ドリルに付ける刃物として，最も適切なものは。
    choices:
      - { image: pic_hole_saw, correct: true, reason: カップの縁の歯で，鋼板を丸く切り抜く。 }
      - { image: pic_wood_bit, reason: 先端のねじで食い込む木材用で，鋼板には使わない。 }
      - { image: pic_concrete_bit, reason: 硬いチップで砕いて進む，コンクリート用である。 }
      - { image: pic_tap, reason: すでにあいている穴に，めねじを切る工具である。 }
    point: 鋼板に管を通す穴は，ホルソで切り抜く。
    remember: &tips 歯のあるカップは鋼板，先端のねじは木材，山形のチップはコンクリート。
    source: &papers 電気技術者試験センター 公表問題・解答（2023年上期）
  - id: hole-in-wall
    stem: コンクリートの壁に，サドルを留めるカールプラグの下穴をあける。使用する刃物として，最も適切なものは。
    choices:
      - { image: pic_concrete_bit, correct: true, reason: 先端の硬いチップで，コンクリートを砕きながら進む。 }
      - { image: pic_wood_bit, reason: 木材用で，先端の細いねじはコンクリートに食い込まない。 }
      - { image: pic_hole_saw, reason: 薄い鋼板に，管を通す大きな穴を切り抜く刃物である。 }
      - { image: pic_reamer, reason: 金属管の切り口の内側を削る刃物である。 }
    point: コンクリートには，先端に山形のチップが付いたビットを使う。
    remember: *tips
    source: *papers
  - id: punch-material
    stem: 図の工具で穴をあける対象として，最も適切なものは。
    image: pic_knockout_punch
    choices:
      - { text: 分電盤の鋼板の箱, correct: true, reason: 薄い鋼板を刃型で挟み，油圧で打ち抜く。 }
      - { text: 木造住宅の太いはり, reason: 厚い木材には，木工用ドリルビットを使う。 }
      - { text: コンクリートの床, reason: 振動ドリルとコンクリート用ドリルビットを使う。 }
      - { text: れんがを積んだ門柱, reason: 厚い材料は，刃型で挟んで打ち抜くことができない。 }
    point: ノックアウトパンチャは，金属製の盤やボックスに穴をあける。
    remember: 油圧ポンプと丸い刃型の組は，ノックアウトパンチャ。
    source: 電気技術者試験センター 公表問題・解答（2024年下期）
items: *family
