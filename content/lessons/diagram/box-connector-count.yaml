needs: [minimum-conductors]
keywords: [さしこみがたこねくた, 差込コネクタ, ワゴ, さしこみぐち, せつぞくてん, さいしょうこすう, ふくせんず, 複線図]
note:
  rule: |
    **差込形コネクタ**は，被覆をむいた電線を差し込むだけで接続できる部品で，2 本用，3 本用，4 本用，5 本用などがある。
    複線図を描き，ボックスの中の**接続点 1 か所に 1 個**，集まる電線の本数と同じ数の差込口を持つものを選ぶ。
    集まる本数は，その線がボックスから何方向へ延びるか（電源側を含む）で数える。先に電灯が何灯続いていても，1 方向なら 1 本である。
    1.6 mm も 2.0 mm も，同じ 1 本と数える。
  figures: [fig_onward_feed_single_line, fig_onward_feed_wired]
  items: [pic_push_in_connector]
  why: 1 個のコネクタの差込口は，中ですべてつながっている。役目の違う線を同じコネクタに入れることはできないので，接続点の数だけ要る。差込口の合計は，ボックスに入る心線の合計と等しくなるので，検算に使える。
  example:
    template: box-connector-count-drawn
    givens:
      box: box
      circuit:
        supply: 1p2w
        source: source
        boxes: [box]
        runs:
          - { from: source, to: box, size: 1.6mm }
          - { from: box, to: lamp, size: 1.6mm }
          - { from: box, to: outlet, size: 1.6mm }
          - { from: box, to: near, size: 1.6mm }
          - { from: box, to: far, size: 1.6mm }
        devices:
          - { at: lamp, type: load, group: ア }
          - { at: outlet, type: outlet }
          - { at: near, type: switch3way, group: ア }
          - { at: far, type: switch3way, group: ア }
        positions:
          box: { x: 0, y: 1.4 }
          lamp: { x: -1, y: 0.9 }
          outlet: { x: -1, y: 1.9 }
          near: { x: 1, y: 0.9 }
          far: { x: 1, y: 1.9 }
  trap: ボックスを通り抜けるだけの線にも，2 本用が 1 個要る。同じ場所にスイッチが何個あっても，そこへ行く非接地側線は 1 本である。コネクタの色はメーカによって違うので，差込口の数で見分ける。
  source: 電気技術者試験センター 公表問題・解答（2024年下期，2025年上期）
