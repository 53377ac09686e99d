keywords: [かんべつ, そくていき, かいろけい, ぜつえんていこうけい, せっちていこうけい, けんそうき, けんでんき, しょうどけい, そうじゅん, テスター, メガー, アーステスタ, クランプメータ]
note:
  rule: |
    測定器は，**目盛の単位**と**リード線の本数**で見分ける。
    絶縁抵抗は電気の漏れにくさ，接地抵抗は大地への電気の流れにくさを表す。
    導通は線がつながっていること，充電は電圧がかかっていること，相順は三相の 3 線の電圧が変化する順番である。
  tables:
    - head: [測定器, 目印, 調べるもの]
      rows:
        - [回路計, 多くのレンジ，リード線 2 本, 電圧，抵抗，導通]
        - [絶縁抵抗計, MΩ，リード線 2 本, 絶縁抵抗]
        - [接地抵抗計, 棒 2 本，リード線 3 本, 接地抵抗]
        - [クランプ形電流計, 開く輪, 負荷電流，漏れ電流]
        - [検相器, 回転の表示，リード線 3 本, 相順]
        - [検電器, ペン形, 充電の有無]
        - [照度計, lx，白い半球, 明るさ]
  items: &family
    - pic_multimeter
    - pic_insulation_tester
    - pic_earth_tester
    - pic_clamp_meter
    - pic_phase_tester
    - pic_voltage_detector
    - pic_lux_meter
  why: リード線の本数は，つなぐ相手の数で決まる。接地抵抗計は測る接地極と補助接地棒 2 本に，検相器は三相の 3 線につなぐので，どちらも 3 本になる。
  example: 指針の計器に赤と黒のリード線が付いていれば，回路計か絶縁抵抗計である。目盛板に大きく MΩ（メガオーム）とあれば，絶縁抵抗計と決まる。
  trap: 検**相**器と検**電**器は名前が似ているが，別のものである。検相器の円板は相順を示すだけで，電動機の回転速度は測れない。
  source: &source 電気技術者試験センター 公表問題・解答（2024年上期，2024年下期）
items: *family
quizzes:
  - id: before-motor
    stem: 三相誘導電動機が逆に回らないように，つなぐ前に電源の 3 線の順番を確かめる。用いる測定器は。
    choices:
      - { image: pic_phase_tester, correct: true, reason: 三相の 3 線につないで，相順を調べる。 }
      - { image: pic_earth_tester, reason: 補助接地棒 2 本を使って，接地抵抗を測る。 }
      - { image: pic_insulation_tester, reason: 停電させた電路の絶縁抵抗を，MΩ の単位で測る。 }
      - { image: pic_voltage_detector, reason: 先端を当てて，充電の有無を調べる。 }
      - { image: pic_clamp_meter, reason: 電線を輪に通して，通電したまま電流を測る。 }
    point: 電動機の回る向きを決める相順は，検相器で調べる。
    remember: 検相器は，リード線 3 本と回転の表示。
    source: *source
  - id: while-running
    stem: 停電させることも電線を外すこともせずに，使用中の回路の負荷電流を測る。用いる測定器は。
    choices:
      - { image: pic_clamp_meter, correct: true, reason: 電線を輪に通して，通電したまま電流を測る。 }
      - { image: pic_multimeter, reason: 電圧，抵抗，導通を調べる計器である。 }
      - { image: pic_insulation_tester, reason: 停電させた電路の絶縁抵抗を，MΩ の単位で測る。 }
      - { image: pic_voltage_detector, reason: 先端を当てて，充電の有無を調べる。 }
      - { image: pic_phase_tester, reason: 三相の 3 線につないで，相順を調べる。 }
    point: 電線を外さずに電流を測れるのは，クランプ形電流計である。
    remember: クランプ形電流計は，先端の開く輪。
    source: *source
  - id: after-earthing
    stem: D種接地工事を終えたので，その抵抗値が 100 Ω 以下であることを確かめる。用いる測定器は。
    choices:
      - { image: pic_earth_tester, correct: true, reason: 補助接地棒 2 本を使って，接地抵抗を測る。 }
      - { image: pic_insulation_tester, reason: 停電させた電路の絶縁抵抗を，MΩ の単位で測る。 }
      - { image: pic_phase_tester, reason: 三相の 3 線につないで，相順を調べる。 }
      - { image: pic_voltage_detector, reason: 先端を当てて，充電の有無を調べる。 }
      - { image: pic_lux_meter, reason: 照らされた面の明るさを，lx の単位で測る。 }
    point: 接地工事の抵抗値は，接地抵抗計で測る。
    remember: 接地抵抗計は，棒 2 本とリード線 3 本。
    source: *source
  - id: before-energising
    stem: 新設した配線に電気を送る前に，電路から大地へ電気が漏れない状態であることを，抵抗値で確かめる。用いる測定器は。
    choices:
      - { image: pic_insulation_tester, correct: true, reason: 停電させた電路の絶縁抵抗を，MΩ の単位で測る。 }
      - { image: pic_earth_tester, reason: 補助接地棒 2 本を使って，接地抵抗を測る。 }
      - { image: pic_clamp_meter, reason: 電線を輪に通して，通電したまま電流を測る。 }
      - { image: pic_phase_tester, reason: 三相の 3 線につないで，相順を調べる。 }
      - { image: pic_voltage_detector, reason: 先端を当てて，充電の有無を調べる。 }
    point: 電路と大地との間の絶縁抵抗は，絶縁抵抗計で測る。
    remember: 絶縁抵抗計は，目盛板の MΩ。
    source: *source
