needs: [symbol-conduit, photo-conduit-tool]
keywords: [こうぐ, せこう, きんぞくかん, ごうせいじゅしかん, ねじなしでんせんかん, ねじきりき, めんとりき, よびせん, ベンダー, ガストーチ, 塩ビカッター]
note:
  rule: |
    配線に添えた文字（**傍記**）の**かっこの中**で管の種類を読み，その管の工具かどうかを確かめる。IV1.6(E19) なら，管は E である。
    図面全体について問われたら，かっこの中をすべて拾い，どの管にも使わない工具を探す。
    穴あけの工具は，相手で決まる。鋼板の盤やボックスにはノックアウトパンチャかホルソを，木やコンクリートにはそれぞれ専用のドリルビットを使う。
  tables: [plan_work_tools]
  items:
    - pic_pipe_vise
    - pic_hacksaw
    - pic_flat_file
    - pic_reamer
    - pic_pipe_bender
    - pic_threader
    - pic_pipe_wrench
    - pic_pump_pliers
    - pic_resin_pipe_cutter
    - pic_chamfer_tool
    - pic_torch
    - pic_plica_knife
    - pic_fish_tape
    - pic_wood_bit
    - pic_concrete_bit
    - pic_knockout_punch
  why: 鋼の管はてこの力で曲げ，硬い樹脂の管は熱で軟らかくして曲げる。可とう管（手で曲がる管）には，曲げる工具が要らない。呼び線挿入器は管の材質によらず使い，金切りのこは VE 管の切断にも使える。
  example: (VE22) の部分なら，合成樹脂管用カッタで切り，面取器で角を取り，トーチランプで曲げる。パイプベンダやパイプレンチは使わない。
  trap: E は金属管だが，**ねじなし**なのでねじ切り器は使わない。長い柄のねじ切り器とパイプベンダは，頭に刃があるかどうかで見分ける。
  source: 電気技術者試験センター 公表問題・解答（2023年下期，2024年上期，2025年上期）
quizzes:
  - id: hole-in-board
    stem: 鋼板製の分電盤の外箱に，電線管をつなぐ穴をあける。このとき使用する工具として，適切なものは。
    choices:
      - image: pic_knockout_punch
        correct: true
        reason: 丸い刃型を油圧で引き込み，鋼板を打ち抜く。
      - image: pic_hydraulic_crimper
        reason: 同じ油圧式でも，太い電線を圧着する工具である。
      - image: pic_wood_bit
        reason: 木材用の刃なので，鋼板には使えない。
      - image: pic_threader
        reason: 管の端にねじを切る工具で，穴はあけられない。
      - image: pic_chamfer_tool
        reason: VE 管の切り口の角を削る工具である。
    point: 鋼板の穴あけには，ノックアウトパンチャかホルソを使う。
    working:
      - ノックアウトパンチャは油圧で打ち抜き，ホルソは電動ドリルに付けて切り抜く。
    remember: 鋼板はパンチャとホルソ，木は木工用ドリルビット。
    source: 電気技術者試験センター 公表問題・解答（2023年上期）
  - id: hole-in-concrete
    stem: 鉄筋コンクリート造の壁に，露出配管のサドルを留めるための下穴をあける。ドリルに付けるものとして，適切なものは。
    choices:
      - image: pic_concrete_bit
        correct: true
        reason: 先端の山形の超硬チップで，コンクリートを砕いて掘る。
      - image: pic_wood_bit
        reason: 先端が細いねじになった，木材用の刃である。
      - image: pic_reamer
        reason: 金属管の切り口の内側を削る刃である。
      - image: pic_tap
        reason: 金属板の穴に，めねじを切る工具である。
    point: 穴あけの刃は，建物の構造に合わせて選ぶ。
    working:
      - コンクリートにはねじが効かないので，振動ドリルで穴をあけ，プラグを入れてからねじを締める。
    remember: 先端が山形ならコンクリート用，細いねじなら木工用。
    source: 電気技術者試験センター 公表問題・解答（2023年上期）
