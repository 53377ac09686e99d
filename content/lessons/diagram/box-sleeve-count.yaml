needs: [minimum-conductors, sleeve-size-and-mark]
keywords: [りんぐすりーぶ, リンスリ, あっちゃくせつぞく, さいしょうこすう, せつぞくてん, じょいんとぼっくす, ふくせんず, 複線図]
note:
  rule: |
    複線図を描き，ボックスの中で電線が集まる**接続点**を数える。接続点 1 か所に，リングスリーブ（電線を束ねてつぶす金属の筒）が 1 個要る。
    ボックスに入る線のうち，接地側線と非接地側線は 1 か所ずつ，帰り線は記号ごとに 1 か所，連絡線は 1 組で 2 か所になる。4路スイッチへ行って戻るなら，2 組で 4 か所になる。
    大きさは，そこに集まる電線の太さと本数で決まる。1.6 mm を 1 点，2.0 mm を 2 点と数え，**4 点までが小**。
    三相3線式の回路は，線ごとに 1 個で 3 個になる。表の 5.5 は，断面積 5.5 mm² のより線である。
  tables: [sleeves_in_a_box]
  figures: [fig_thick_feed_single_line, fig_thick_feed_wired]
  why: 同じ役目の線は 1 か所にまとめてつなげるので，個数は線の役目の数と同じになる。スリーブは，大きすぎると電線が抜け，小さすぎると心線を傷める。
  example:
    template: box-sleeve-count-drawn
    givens:
      box: box
      circuit:
        supply: 1p2w
        source: source
        boxes: [box]
        runs:
          - { from: source, to: box, size: 1.6mm }
          - { from: box, to: lamp, size: 1.6mm }
          - { from: box, to: fan, size: 1.6mm }
          - { from: box, to: switches, size: 1.6mm }
          - { from: box, to: onward, size: 1.6mm }
        devices:
          - { at: lamp, type: load, group: ア }
          - { at: fan, type: load, group: イ, name: 換気扇 }
          - { at: switches, type: switch, group: ア }
          - { at: switches, type: switch, group: イ }
          - { at: switches, type: outlet }
          - { at: onward, type: onwardFeed }
        positions:
          box: { x: 0, y: 1.4 }
          lamp: { x: -1, y: 0.9 }
          fan: { x: -1, y: 1.9 }
          switches: { x: 1, y: 1.4 }
          onward: { x: 0, y: 2.5 }
  trap: ボックスを通り抜けるだけの線も，試験ではそこで接続するので 1 個に数える。電源側が 2.0 mm なら，4 本の接続でも中になる。接地線を含むとあれば，その 1 個も足す。
  source: JIS C 2806
quizzes:
  - id: three-phase-branch
    stem: |
      三相3線式 200 V の回路で，電源からの CV 5.5 mm² 3心ケーブルを，ボックス内で同じケーブル 2 本に分岐する。必要なリングスリーブの種類と最少個数は。
      ただし，接地線は考えないものとする。
    choices:
      - { text: 大 3 個, correct: true, reason: 各相に 5.5 mm² が 3 本集まるので，大が 3 個になる。 }
      - { text: 中 3 個, reason: 電源からの 1 本を数え落としている。中に入る 5.5 mm² は 2 本までである。 }
      - { text: 小 3 個, reason: 1.6 mm 3 本のときの選び方である。5.5 mm² は小に入らない。 }
      - { text: 大 2 個, reason: 単相2線式の個数である。三相3線式は接続点が 3 か所になる。 }
    point: 三相3線式は，相ごとに 1 か所ずつ接続する。
    working:
      - 接続点は R，S，T の 3 か所。
      - どの相も，電源側 1 本と負荷側 2 本で 5.5×3 → 大。
    remember: 5.5 mm² は，2 本なら中，3 本なら大。
    source: JIS C 2806
