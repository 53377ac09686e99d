needs: [symbol-switch]
keywords: [てんめつき, せってん, たんきょく, さんろ, よんろ, いちひょうじとう, かくにんひょうじとう, ちえん, ちょうこうき, 片切, 両切, ほたるスイッチ, パイロットスイッチ]
note:
  rule: |
    スイッチ（点滅器）は黒丸で描き，横に添えた文字（**傍記**）で種類を示す。
    実物は押し板がそっくりなので，下に添えられた**接点の図**で選ぶ。接点は，電気の道をつないだり切ったりする部分である。
    接点の図の小さな丸は端子，大きな丸はランプを表す。
  tables:
    - head: [傍記, 種類, 接点の図]
      rows:
        - [なし, 単極, 接点が一つ]
        - [2P, 2極, 連動する接点が二つ]
        - [3, 3路, 0 が 1 か 3 へ]
        - [4, 4路, 平行と交差]
        - [H, 位置表示灯内蔵, ランプが接点と並列]
        - [L, 確認表示灯内蔵, ランプが接点の先]
        - [D, 遅延, 「遅れ機構」の枠]
    - head: [傍記, 種類, 実物の目印]
      rows:
        - [矢印, 調光器, 回すつまみ]
        - [RAS, 熱線式自動, 丸いレンズ]
        - [A, 自動点滅器, 光を受ける窓]
        - [WP, 防雨形, カバーとパッキン]
        - [R, リモコン, 緑と赤のランプ]
  items: &family
    - pic_switch_single_pole
    - pic_switch_two_pole
    - pic_switch_three_way
    - pic_switch_four_way
    - pic_switch_locator_lamp
    - pic_switch_pilot_lamp
    - pic_switch_delay
    - pic_dimmer
    - pic_switch_motion
    - pic_photo_switch
    - pic_switch_weatherproof
    - pic_remote_switch
    - pic_remote_selector
    - pic_pilot_lamp
    - pic_cord_switch
  why: H のランプは接点と並列なので，「切」のときだけ電流が通って光り，暗がりで位置を知らせる。L のランプは接点の先にあるので，「入」のときだけ光り，運転中だと知らせる。
  example: 黒丸に L とあれば確認表示灯内蔵スイッチである。ランプのある図は二つあるが，端子 0 と 1 の間に接点，1 と 3 の間にランプがあるほうを選ぶ。
  trap: L の図にも端子 0，1，3 があり，3路スイッチと紛らわしい。ランプの丸があれば L，なければ 3路である。
  source: JIS C 0303，電気技術者試験センター 公表問題・解答（2024年上期）
items: *family
