needs: [symbol-conduit, photo-conduit-fitting]
keywords: [ふぞくひん, かっぷりんぐ, こねくた, しじざい, さどる, とらふ, ひきとめがいし, ちちゅうはいせん, 付属品, プリカ, エフレックス]
note:
  rule: |
    配線に添えた文字（**傍記**）のかっこの中で管の種類を読み，**その管専用の附属品**を選ぶ。
    同じ管どうしをつなぐのが**カップリング**で，両端が同じ形である。管をボックスにつなぐのが**コネクタ**で，片側がおねじとナットになっている。
    壁の表面を通る管は，**サドル**や，台の付いた支持金具で留める。
    地中のケーブルは，(FEP) なら黒い波付きの管，(トラフ) ならコンクリートの溝で守る。
  tables: [plan_work_fittings]
  items:
    - pic_threadless_coupling
    - pic_threadless_box_connector
    - pic_threaded_coupling
    - pic_locknut
    - pic_combination_coupling
    - pic_flexible_box_connector
    - pic_ts_coupling
    - pic_ve_box_connector
    - pic_pf_coupling
    - pic_pf_box_connector
    - pic_fep_conduit
    - pic_fep_connector
    - pic_saddle
    - pic_conduit_clamp
    - pic_normal_bend
    - pic_insulating_bushing
    - pic_trough
    - pic_dead_end_insulator
  why: 管は種類ごとに表面の形が違うので，つかみ方も違う。滑らかな鋼の E は止めねじで，らせんの F2 は溝にねじ込んで，波のある PF は爪で留める。VE は，滑らかな樹脂の筒に差し込む。
  example: (F2) の管を電動機の端子箱につなぐなら，口の内側に粗いらせんの溝があり，反対側にナットの付いた金属のコネクタを選ぶ。
  trap: 内側に細かいねじのあるカップリングは，同じ金属でも E には使えない。止めねじが片側だけのものはコンビネーションカップリングで，E と F2 のように**違う管**をつなぐ。PF 用には灰色の製品もあるので，色ではなく口の中の爪で VE 用と見分ける。
  source: 電気技術者試験センター 公表問題・解答（2024年上期，2024年下期，2025年上期）
quizzes:
  - id: threadless-to-flexible
    stem: 配線図で，電動機へ向かう配管の傍記が，途中で (E19) から (F2 17) に変わる。ボックスを置かずに二つの管をつなぐ材料として，適切なものは。
    choices:
      - image: pic_combination_coupling
        correct: true
        reason: 止めねじの側に E を，らせんの溝の側に F2 をつなぐ。
      - image: pic_threadless_coupling
        reason: 両側が止めねじなので，E どうしの接続用である。
      - image: pic_ts_coupling
        reason: 滑らかな樹脂の筒で，VE どうしの接続用である。
      - image: pic_pf_coupling
        reason: 口の中に爪があり，PF どうしの接続用である。
      - image: pic_threaded_coupling
        reason: ねじを切った鋼の管どうしの接続用である。
    point: 種類の違う管は，コンビネーションカップリングでつなぐ。
    working:
      - E はねじなし電線管，F2 は 2種金属製可とう電線管である。
      - 片側に止めねじ，反対側にらせんの溝があるものを選ぶ。
    remember: 両端の形が違えば，違う管どうしをつなぐ。
    source: 電気技術者試験センター 公表問題・解答（2022年下期，2024年上期）
items: [pic_trough, pic_burial_marker_sheet, pic_fep_conduit, pic_dead_end_insulator, pic_rubber_bushing, pic_conduit_clamp]
