needs: [fittings-for-run, pick-box]
keywords: [しようされないざいりょう, せこう, ふぞくひん, でんせんかん, はいせんず, 付属品]
note:
  rule: |
    カップリングやコネクタなどの附属品は，図面に描かれない。**その附属品が合う管**が図面にあるかどうかで判断する。
    ① 選択肢が，どの管の附属品かを見分ける。
    ② 配線に添えた文字（**傍記**）のかっこの中を探す。管は，露出配線（短い破線）と地中配線（一点鎖線）に多い。
    ボックスや器具は，その図記号を直接探す。部屋を指定されたら，その中だけを見る。
  tables: [plan_own_fittings]
  items: &family
    - pic_threadless_coupling
    - pic_threadless_box_connector
    - pic_threaded_coupling
    - pic_flexible_box_connector
    - pic_ts_coupling
    - pic_ve_box_connector
    - pic_pf_coupling
    - pic_pf_box_connector
    - pic_fep_connector
    - pic_pull_box
  why: 附属品は，管の太さと表面の形に合わせて作られている。その管を 1 本も使わない工事には，出番がない。
  example: 図面のかっこの中が (E19)，(PF16)，(FEP30) だけなら，VE 管はない。したがって，TSカップリングや 2号コネクタは使わない。
  trap: 描かれていなくても使う材料がある。木造の VVF 配線にはステープルと埋込スイッチボックスを，露出配管のスイッチには露出スイッチボックスを使う。PF と FEP，E と VE の読み違いにも注意する。
  source: 電気技術者試験センター 公表問題・解答（2023年下期，2025年上期）
items: *family
