needs: [symbol-switch]
keywords:
  [ふくせんず, 複線図, たんせんず, さいしょうでんせんほんすう, しんせんすう, せっちがわ, ひせっちがわ, かえりせん, わたりせん, れんらくせん, さんろ, よんろ, 三路, 四路]
note:
  rule: |
    配線図の 1 本の線には，電線が何本も通る。それを 1 本ずつ描いた図が**複線図**で，次の順に描く。
    ① **接地側線**（白，N）を，電灯とコンセントへ。
    ② **非接地側線**（黒，L）を，スイッチとコンセントへ。
    ③ **帰り線**を，スイッチから同じ記号の電灯へ。
    ④ 3路スイッチは，一方の 0 端子に黒，もう一方の 0 端子に帰り線をつなぎ，間を**連絡線** 2 本で結ぶ。4路スイッチは連絡線の途中に入れる。
  tables: [wires_to_a_frame]
  figures: [fig_shared_live_single_line, fig_shared_live_wired]
  why: 電気は，黒 → スイッチ → 帰り線 → 電灯 → 白と一周する。白と黒は器具がいくつあっても 1 本ずつを共用でき，同じ場所の器具へは短い渡り線で分ける。記号ごとに増えるのは，帰り線と連絡線だけである。
  example:
    template: minimum-conductors-drawn
    givens:
      run: [box1, box2]
      circuit:
        supply: 1p2w
        source: source
        boxes: [box1, box2]
        runs:
          - { from: source, to: box1, size: 1.6mm }
          - { from: box1, to: switch, size: 1.6mm }
          - { from: box1, to: box2, size: 1.6mm }
          - { from: box2, to: lamp, size: 1.6mm }
          - { from: box2, to: outlet, size: 1.6mm }
        devices:
          - { at: switch, type: switch, group: ア }
          - { at: lamp, type: load, group: ア }
          - { at: outlet, type: outlet }
        positions:
          box1: { x: 0, y: 0.9 }
          switch: { x: 1, y: 0.9 }
          box2: { x: 0, y: 2.3 }
          lamp: { x: -1, y: 2.3 }
          outlet: { x: 1, y: 2.3 }
  trap: 表は，その器具で配線が終わるときの本数である。さらに先へ続くなら，通り抜けるだけの線も足す。3路スイッチは，どちらを電源側にするかで本数が変わるので，両方を試して少ないほうを選ぶ。
  source: 電気技術者試験センター 公表問題・解答（2024年下期，2025年上期）
