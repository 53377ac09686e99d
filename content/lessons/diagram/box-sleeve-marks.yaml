needs: [box-sleeve-count]
keywords: [こくいん, あっちゃくまーく, 圧着マーク, りんぐすりーぶ, まる, 極小, 特小, だいす, ふくせんず, 複線図]
note:
  rule: |
    **刻印**は，圧着工具でリングスリーブをつぶしたときに残る印で，○，小，中，大がある。
    複線図を描き，接続点ごとに電線の太さと本数を書き出して，表に当てはめる。
    **○は，1.6 mm 2 本のときだけ**。このときもスリーブは小を使う。
    そのほかは，スリーブの大きさと同じ刻印になる。
  tables: [sleeves_in_a_box]
  figures: [fig_three_way_marks_single_line, fig_three_way_marks_wired]
  why: 1.6 mm 2 本では小スリーブの中にすき間が多いので，いちばん小さい歯形で深くつぶす。その歯形の印が○である。刻印を見れば，正しい歯形で圧着したかを後から確かめられる。
  example:
    template: box-sleeve-marks-drawn
    givens:
      box: box
      circuit:
        supply: 1p2w
        source: source
        boxes: [box]
        runs:
          - { from: source, to: box, size: 2.0mm }
          - { from: box, to: first, size: 1.6mm }
          - { from: box, to: second, size: 1.6mm }
          - { from: box, to: switches, size: 1.6mm }
          - { from: box, to: outlet, size: 1.6mm }
        devices:
          - { at: first, type: load, group: ア }
          - { at: second, type: load, group: イ }
          - { at: switches, type: switch, group: ア }
          - { at: switches, type: switch, group: イ }
          - { at: outlet, type: outlet }
        positions:
          box: { x: 0, y: 1.7 }
          first: { x: -1, y: 1.2 }
          second: { x: -1, y: 2.2 }
          switches: { x: 1, y: 1.2 }
          outlet: { x: 1, y: 2.2 }
  trap: 2 本の接続でも，一方が 2.0 mm なら刻印は小である。同じ記号の電灯へ 2 方向に分かれる帰り線は 3 本の接続になるので，これも○ではなく小になる。
  source: JIS C 2806
