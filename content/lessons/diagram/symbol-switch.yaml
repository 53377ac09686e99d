keywords: [てんめつき, すいっち, ずきごう, ぼうき, いちひょうじとう, かくにんひょうじとう, ちょうこうき, じどうてんめつき, ねっせんしき, ほたる, パイロットランプ]
note:
  rule: |
    スイッチ（点滅器）の図記号は**小さな黒丸**で，横に添えた英字や数字が種類を表す。この添え字を**傍記**という。
    **H** は位置表示灯内蔵（切で光る），**L** は確認表示灯内蔵（入で光る），**D** は遅延，**T** はタイマ付である。
    **A** は明るさで働く自動点滅器，**RAS** は人で働く熱線式自動スイッチである。
    **3** は3路，**4** は4路，**2P** は2極，**P** はプル，**WP** は防雨形である。
    ひし形はワイドハンドル形，矢印が貫けば調光器，小さな白丸は別置の確認表示灯である。
  items: &family
    - sym_switch
    - sym_switch_wide
    - sym_switch_two_pole
    - sym_switch_three_way
    - sym_switch_four_way
    - sym_switch_locator_lamp
    - sym_switch_pilot_lamp
    - sym_switch_delay
    - sym_switch_timer
    - sym_switch_pull
    - sym_switch_weatherproof
    - sym_switch_motion
    - sym_photo_switch
    - sym_dimmer
    - sym_dimmer_wide
    - sym_pilot_lamp
  why: スイッチは数が多く，形を描き分けると図が読めなくなる。そこで形は黒丸にそろえ，Delay（遅れ），Automatic（自動），Pull（引く）などの頭文字で区別する。
  example: 便所の入口の黒丸に「D サ」とあれば遅延スイッチで，同じ「サ」の付いた換気扇を，切にしてから少し後に止める。
  trap: 片仮名は種類ではなく，どの器具を点滅するかを示す。また，同じ P でも，黒丸を円で囲んであれば圧力スイッチである。先に形，次に傍記を見る。
  source: JIS C 0303
items: *family
