needs: [survey-materials, jointing-tool-and-sleeve]
keywords: [くみあわせ, ざいりょうとこうぐ, せこう, ふぞくひん, あっちゃくこうぐ, はいせんず]
note:
  rule: |
    材料や工具の組合せは，二つの点で確かめる。どちらかに外れる組が，誤りである。
    ① **二つが互いに合うか。**管と附属品，スリーブと工具は，相手が決まっている。
    ② **この図面で使うか。**互いに合っていても，その管が図面になければ使わない。コネクタとボックスの組も，コネクタがどの管のものかで決まる。
  tables:
    - plan_work_fittings
    - head: [材料, 合う相手]
      rows:
        - [リングスリーブ, 黄色の柄の圧着工具，絶縁テープ]
        - [P形スリーブ，裸圧着端子, 赤色の柄の圧着工具]
        - [スイッチボックス（埋込形も露出形も）, 連用取付枠]
        - [ボックスコネクタ, アウトレットボックス，プルボックス]
  items:
    - pic_ring_sleeve
    - pic_crimper_ring_sleeve
    - pic_threadless_conduit
    - pic_threadless_coupling
    - pic_ve_conduit
    - pic_ts_coupling
    - pic_flexible_metal_conduit
    - pic_flexible_box_connector
    - pic_vvf_2c
    - pic_staple
    - pic_flush_switch_box_resin
    - pic_mounting_frame
  why: 合わない附属品では管が抜け，合わない工具では圧着が緩む。①は図面を見なくても判断できるので，先に確かめると速い。
  example: リングスリーブと赤色の柄の圧着工具の組は，①で誤りと分かる。四つとも互いに合うときは，②に進み，それぞれの管の記号を傍記のかっこの中で探す。
  trap: 銀色の附属品はどれも似ている。止めねじがあれば E 用，粗いらせんの溝なら F2 用，内側の細かいねじなら薄鋼電線管用である。
  source: 電気技術者試験センター 公表問題・解答（2023年上期，2023年下期）
quizzes:
  - id: pictured-flexible
    stem: &stem 一緒に使う材料や工具を二つずつ示す。組合せが誤っているものは。
    choices:
      - image: fig_pair_threadless_box_connector_and_flexible_metal_conduit
        name: 2種金属製可とう電線管とねじなしボックスコネクタ
        correct: true
        reason: 止めねじのコネクタはねじなし電線管用で，らせんの溝の管には合わない。
      - &threadless
        image: fig_pair_threadless_coupling_and_threadless_conduit
        name: ねじなし電線管とねじなしカップリング
        reason: 管を両側から差し込み，止めねじで締める。
      - &frame
        image: fig_pair_mounting_frame_and_flush_switch_box_resin
        name: 埋込スイッチボックスと連用取付枠
        reason: 器具をはめた枠を，ボックスにねじで留める。
      - image: fig_pair_crimper_terminal_and_p_sleeve
        name: P形スリーブと裸圧着端子用圧着工具
        reason: P形スリーブは，赤色の柄の工具で圧着する。
    point: 附属品の口は，管の表面の形に合わせてある。
    working:
      - らせんの溝がある金属の管には，口の内側にも同じ溝があるコネクタをねじ込む。
    remember: 止めねじは E，らせんの溝は F2。
    source: 電気技術者試験センター 公表問題・解答（2024年下期）
  - id: pictured-threadless
    stem: *stem
    choices:
      - image: fig_pair_threaded_coupling_and_threadless_conduit
        name: ねじなし電線管とねじ付カップリング
        correct: true
        reason: 管の端にねじがないので，ねじ込むカップリングではつなげない。
      - &ve
        image: fig_pair_ts_coupling_and_ve_conduit
        name: VE管とTSカップリング
        reason: 硬い樹脂の管を，滑らかな樹脂の筒に差し込んでつなぐ。
      - &fep
        image: fig_pair_fep_connector_and_fep_conduit
        name: FEP管とFEP用ボックスコネクタ
        reason: どちらにも，同じ大きならせんの波がある。
      - image: fig_pair_crimper_ring_sleeve_and_ring_sleeve
        name: リングスリーブとリングスリーブ用圧着工具
        reason: リングスリーブは，黄色の柄の工具で圧着する。
      - *frame
    point: ねじなし電線管には，止めねじのある附属品を使う。
    working:
      - 内側に細かいねじがあるカップリングは，端にねじを切った薄鋼電線管などに使う。
    remember: 管の端が滑らかなら，附属品には止めねじ。
    source: 電気技術者試験センター 公表問題・解答（2025年上期）
  - id: pictured-ring-sleeve
    stem: *stem
    choices:
      - image: fig_pair_crimper_terminal_and_ring_sleeve
        name: リングスリーブと裸圧着端子用圧着工具
        correct: true
        reason: 赤色の柄の工具は歯形が違い，リングスリーブには使えない。
      - *threadless
      - *frame
      - *ve
      - *fep
    point: リングスリーブは，黄色の柄の専用工具で圧着する。
    working:
      - 専用工具で圧着すると，○，小，中，大の刻印が残る。
    remember: リングスリーブは黄色，端子と P形スリーブは赤色。
    source: 電気技術者試験センター 公表問題・解答（2023年上期）
