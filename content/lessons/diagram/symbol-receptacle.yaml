keywords: [こんせんと, ずきごう, ぼうき, せっちきょくつき, せっちたんしつき, ぬけどめ, ひっかけがた, ぼううがた, てんじょうつき, アース付]
note:
  rule: |
    コンセントは，**平行線が 2 本入った円**で表す。片側が黒ければ**壁**，下に黒い三角があれば**床**，どちらもなければ**天井**に付ける。
    横の文字（傍記）がなければ，**15 A 125 V の 1 口**である。20 A 以上と 250 V は，その値を書く。数字だけなら差込口の数，3P は 3 極（三相用）である。
    **E** は接地極付（プラグの接地の刃が入る），**ET** は接地端子付（接地線を留める），**EET** はその両方である。
    **EL** は漏電遮断器付，**LK** は抜け止め形，**T** は引掛形，**WP** は防雨形である。選択肢には，H（医用）や EX（防爆形）も並ぶ。
  items: &family
    - sym_receptacle
    - sym_receptacle_ceiling
    - sym_receptacle_floor
    - sym_receptacle_double
    - sym_receptacle_e
    - sym_receptacle_et
    - sym_receptacle_eet
    - sym_receptacle_el
    - sym_receptacle_lk
    - sym_receptacle_t
    - sym_receptacle_wp
    - sym_receptacle_20a
    - sym_receptacle_20a_250v
    - sym_receptacle_15a_250v
    - sym_receptacle_3p
  why: いちばん多い 15 A 125 V を無印にし，そこから違う点だけを書き足す決まりである。傍記がいくつ並んでも，一つずつ読めばよい。
  example: 外壁のコンセントに「2 LK EET WP」とあれば，15 A 125 V の 2 口で，抜け止め形，接地極付接地端子付の防雨形である。
  trap: 抜け止め形（LK）はふつうのプラグを，引掛形（T）は専用のプラグを差して回す。また，ET は「E と T」ではなく，2 文字で接地端子を表す。
  source: JIS C 0303
items: *family
