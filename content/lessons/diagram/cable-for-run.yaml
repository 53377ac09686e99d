needs: [minimum-conductors]
keywords: [けーぶる, しんせんすう, にしん, さんしん, 2芯, 3芯, ぶいぶいえふ, Fケーブル, ふくせんず, 複線図]
note:
  rule: |
    複線図で区間の電線を数え，**心線**（ケーブルの中の電線）の合計がちょうどその本数になるように選ぶ。
    よく使うのは **2心**（黒・白）と **3心**（黒・白・赤）で，4 本以上はこれを組み合わせる。
    種類は，線に添えた文字（傍記）で決まり，傍記がなければ配線図の注意書きに従う。ふつう，電灯回路は平形の **VVF**，動力回路は黒くて丸形の **CV** とされる。灰色で丸形のものは VVR である。
  tables: [cables_by_conductors]
  figures: [fig_three_way_run_single_line, fig_three_way_run_wired]
  items: [pic_vvf_2c, pic_vvf_3c, pic_vvr, pic_cv]
  why: 1 本の心線は 1 つの役目しか持てないので，足りなければ回路ができない。多すぎても配線はできるが，「心線数は最少」という条件に合わない。
  example:
    template: cable-for-run-drawn
    givens:
      run: [box1, box2]
      circuit:
        supply: 1p2w
        source: source
        boxes: [box1, box2]
        runs:
          - { from: source, to: box1, size: 1.6mm }
          - { from: box1, to: near, size: 1.6mm }
          - { from: box1, to: box2, size: 1.6mm }
          - { from: box2, to: lamp, size: 1.6mm }
          - { from: box2, to: far, size: 1.6mm }
          - { from: box2, to: onward, size: 1.6mm }
        devices:
          - { at: near, type: switch3way, group: ア }
          - { at: far, type: switch3way, group: ア }
          - { at: lamp, type: load, group: ア }
          - { at: onward, type: onwardFeed }
        positions:
          box1: { x: 0, y: 0.9 }
          near: { x: 1, y: 0.9 }
          box2: { x: 0, y: 2.3 }
          lamp: { x: -1, y: 2.3 }
          far: { x: 1, y: 2.3 }
          onward: { x: 0, y: 3.2 }
  trap: 3路スイッチの回路だからといって，3心 1 本とは限らない。ボックスとボックスの間は，連絡線のほかに，先の器具へ行く白と黒や，帰り線も通ることがある。
  source: 電気技術者試験センター 公表問題・解答（2024年下期，2025年上期）
