keywords: [でんせんかん, ふぞくひん, かんべつ, かっぷりんぐ, こねくた, ぶっしんぐ, かとうかん, ぷりか, のっくあうと]
note:
  rule: |
    電線管は電線を通して守る管，附属品は管をつないだり端を仕上げたりする部品である。次の順に見分ける。
    **材質**：銀色なら金属管用。樹脂の筒なら合成樹脂管用。
    **役目**：管と管をつなぐのが**カップリング**。おねじとナットなどで管をボックスに留めるのが**コネクタ**。
    **口の作り**：相手の管が分かる。「可とう」とは，手で曲げられることをいう。
  tables:
    - head: [口の作り, つなぐ管]
      rows:
        - [止めねじ, ねじなし電線管（E）]
        - [細かいねじ, 薄鋼電線管]
        - [金属で粗いらせん, 2種金属製可とう電線管（F2）]
        - [樹脂で滑らか, 硬質ポリ塩化ビニル電線管（VE）]
        - [樹脂で爪が並ぶ, 合成樹脂製可とう電線管（PF）]
        - [黒く大きならせん, 波付硬質合成樹脂管（FEP）]
  items: &family
    - pic_threadless_conduit
    - pic_threaded_conduit
    - pic_flexible_metal_conduit
    - pic_threadless_coupling
    - pic_threaded_coupling
    - pic_combination_coupling
    - pic_threadless_box_connector
    - pic_flexible_box_connector
    - pic_normal_bend
    - pic_universal
    - pic_insulating_bushing
    - pic_rubber_bushing
    - pic_locknut
    - pic_ring_reducer
    - pic_entrance_cap
    - pic_ve_conduit
    - pic_pf_conduit
    - pic_cd_conduit
    - pic_fep_conduit
    - pic_ts_coupling
    - pic_ve_box_connector
    - pic_pf_coupling
    - pic_pf_box_connector
    - pic_fep_connector
  why: 附属品の口は，管の表面に合わせて作られる。滑らかな鋼の管は止めねじで押さえ，滑らかな樹脂の管は差し込んで接着し，波のある管は爪やらせんで引っ掛ける。
  example: 銀色の筒の口に粗いらせんの溝があり，反対側にロックナットが付いている。らせんは2種金属製可とう電線管，ナットはボックスの印なので，2種金属製可とう電線管用ボックスコネクタである。ナットの代わりに止めねじがあれば，コンビネーションカップリングである。
  trap: ねじなし電線管に，ねじ付カップリングは使えない。また，太い管の附属品は一つの口に止めねじが2本付くことがあるので，本数ではなく，両端にあるか片側だけかを見る。
  source: 電技解釈 第158条～第160条，公共建築工事標準仕様書（電気設備工事編），電気技術者試験センター 公表問題・解答（2024年上期・下期，2025年上期）
items: *family
