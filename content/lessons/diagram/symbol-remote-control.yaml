needs: [symbol-switch]
keywords: [りもこん, りもこんりれー, りもこんへんあつき, せれくたすいっち, ずきごう, リモコントランス]
note:
  rule: |
    リモコン配線では，照明の電路を壁のスイッチで直接切らず，盤の中の**リレー**（電磁石で動く接点）に切らせる。
    **円に T と傍記の R** はリモコン変圧器で，操作用の 24 V をつくる。
    **黒丸に R** はリモコンスイッチ，**6 等分した円**はそれを集めたセレクタスイッチで，数字は点滅する回路の数である。
    **黒い三角**はリモコンリレーである。集めて付けるときは長方形に三角を三つ描き，個数を数字で添える。
  figures: [fig_remote_control_parts]
  items: &family
    - sym_remote_switch
    - sym_remote_selector
    - sym_remote_relay
    - sym_remote_relay_bank
    - sym_remote_transformer
  why: スイッチまでは低い電圧の細い線で済むので，広い店舗や共用廊下の照明を，何箇所からでも，また 1 箇所でまとめてでも点滅できる。
  example: 分電盤結線図で，黒い三角の並びにつながる空欄があり，その先が制御配線なら，そこにはリモコン変圧器が入る。
  trap: 長方形の中の三角は，リレーが何個でも三つである。個数は横の数字で読む。変圧器の傍記は，R がリモコン，B がベル，N がネオンである。
  source: JIS C 0303
items: *family
