needs: [symbol-line-style, symbol-conduit]
keywords: [すいっちぼっくす, うめこみ, ろしゅつ, いんぺい, ぬりしろかばー, れんようとりつけわく, てんめつき]
note:
  rule: |
    スイッチ（点滅器）を入れるボックスは図面に描かれないので，**そこへ来る線**から決める。
    **実線**は，壁や天井の中を通る隠ぺい配線で，埋込形のボックスを使う。
    **短い破線**は，壁の表面を通る露出配線で，管の差込口（**ハブ**）が突き出た露出形を使う。
    どちらの場合も，スイッチは**連用取付枠**にはめてからボックスに留める。
  tables: [switch_boxes]
  items: &family
    - pic_flush_switch_box_resin
    - pic_flush_switch_box_steel
    - pic_exposed_switch_box_steel
    - pic_exposed_switch_box_resin
    - pic_outlet_box
    - pic_plaster_cover
    - pic_mounting_frame
    - pic_concrete_box
  why: 露出形は人の目と手に触れるので，側面が滑らかで余分な穴がない。埋込形は壁に隠れるので，どの向きからも配線を入れられるように穴が多い。
  example: 木造住宅で，傍記のない実線がスイッチへ来ていれば，VVF の隠ぺい配線である。黒い樹脂の埋込スイッチボックスを選ぶ。
  trap: アウトレットボックスも，塗りしろカバーを付ければスイッチの取付けに使える。隠ぺい配線で「使用されることのないもの」は，ハブのある露出形である。
  source: 電気技術者試験センター 公表問題・解答（2023年上期，2024年下期）
items: *family
