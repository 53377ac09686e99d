needs: [symbol-motor-control, symbol-remote-control]
keywords: [しんそうこんでんさ, でんじかいへいき, りもこんりれー, へんあつき, かたぎり, りょうぎり, でんりょくりょうけい, マグネットスイッチ, リモコントランス]
note:
  rule: |
    盤の中や電動機の周りの機器は，似た箱形のものが多い。図記号を名称に直し，**表示の単位や端子の数**で実物を選ぶ。
    リモコンリレーは回路の電圧も見る。**単相 200 V なら両切**（主回路の端子が四つ）を選ぶ。100 V なら片切（端子が二つ）で足りる。端子が重なって見えにくければ，本体に描かれた接点の数を見る。
    変圧器は，**二次**（出力側）の電圧の表示で見分ける。
  tables:
    - head: [図記号, 機器, 実物の目印]
      rows:
        - [向かい合う板, 進相コンデンサ, μF]
        - [S と制御配線, 電磁開閉器, 上下 2 段とダイヤル]
        - [四角の中に円と S, 電流計付箱開閉器, 計器とレバー]
        - [TS, タイムスイッチ, 24 時間の円盤]
        - [Wh, 電力量計, kWh]
        - [黒い三角（三つ並びも）, リモコンリレー, 細長く，青と赤の端子]
        - [円の中に T，横に R, リモコン変圧器, 二次 24V]
        - [円の中に T，横に B, チャイム用変圧器, 二次 8V など]
        - [円の中に T，横に N, ネオン変圧器, 二次 kV]
        - [円の中に黒丸，横に B, 電磁開閉器用押しボタン, ON と OFF（BL はランプ付き）]
        - [円の中に黒丸，横に F, フロートスイッチ, 浮き]
        - [円の中に黒丸，横に LF, フロートレススイッチ電極, 金属の棒]
  items:
    - pic_capacitor
    - pic_magnetic_starter
    - pic_box_switch
    - pic_time_switch
    - pic_remote_relay_single
    - pic_remote_relay_double
    - pic_remote_transformer
    - pic_chime_transformer
    - pic_neon_transformer
    - pic_watt_hour_meter
    - pic_starter_push_button
    - pic_float_switch
    - pic_level_electrode
  why: 単相 200 V の回路は，2 線とも大地に対して電圧がある。片方だけ切っても器具に電圧が残るので，2 線を同時に切る両切のリレーを使う。
  example: 分電盤結線図の黒い三角はリモコンリレーである。すぐ上の遮断器に 200V とあれば，細長い器具のうち，下の端子が四つのものを選ぶ。
  trap: 進相コンデンサとネオン変圧器は，どちらも灰色のケースで似ている。μF ならコンデンサ，kV ならネオン変圧器である。
  source: JIS C 0303，電気技術者試験センター 公表問題・解答（2024年上期，2024年下期）
items: [pic_capacitor, pic_neon_transformer, pic_remote_relay_single, pic_remote_relay_double]
