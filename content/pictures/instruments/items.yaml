family: 測定器
items:
  - id: pic_multimeter
    name: 回路計
    aliases: [かいろけい, テスタ, テスター, マルチメータ]
    use: 回路の電圧，直流電流，導通を調べるのに用いる。
    look: 何段もの目盛と，ACV，DCV，DCmA，Ω に分かれた切換つまみがあり，赤と黒の棒が付いた計器
    clue: つまみの周りに ACV，DCV，Ω など多くのレンジが並ぶ。
    lookAlikes: [pic_insulation_tester, pic_earth_tester, pic_phase_tester, pic_lux_meter]
  - id: pic_insulation_tester
    name: 絶縁抵抗計
    aliases: [ぜつえんていこうけい, メガー, メガ]
    use: 停電させた電路や機器の絶縁抵抗を測るのに用いる。
    look: 目盛板に MΩ と 500V の表示があり，赤い棒と黒いクリップが付いた計器
    clue: 目盛の単位が MΩ で，リード線は 2 本である。
    lookAlikes: [pic_multimeter, pic_earth_tester, pic_phase_tester, pic_clamp_meter]
  - id: pic_earth_tester
    name: 接地抵抗計
    aliases: [せっちていこうけい, アーステスタ]
    use: 接地極と大地の間の抵抗を測るのに用いる。
    look: E，P，C の端子をもつ計器と，緑，黄，赤のリード線，2 本の金属の棒
    clue: 補助接地棒 2 本と，3 色のリード線が付属する。
    lookAlikes: [pic_insulation_tester, pic_multimeter, pic_phase_tester, pic_clamp_meter]
  - id: pic_clamp_meter
    name: クランプ形電流計
    aliases: [くらんぷがたでんりゅうけい, クランプメータ, クランプ形漏れ電流計]
    use: 通電したまま，負荷電流や漏れ電流を測るのに用いる。
    look: 本体の先に，レバーで開く大きな輪が付いた計器
    clue: 先端に，開いて電線を通す輪の形の鉄心がある。
    lookAlikes: [pic_lux_meter, pic_phase_tester, pic_insulation_tester, pic_voltage_detector]
  - id: pic_phase_tester
    name: 検相器
    aliases: [けんそうき, 相回転計, そうかいてんけい]
    use: 三相回路の相順（相回転）を調べるのに用いる。
    look: 矢印のある円板の窓をもち，赤，白，青の 3 個のクリップが付いた計器
    clue: リード線が 3 本で，回転の向きを示す円板やランプがある。
    lookAlikes: [pic_earth_tester, pic_voltage_detector, pic_insulation_tester, pic_lux_meter]
  - id: pic_voltage_detector
    name: 検電器
    aliases: [けんでんき, 低圧検電器]
    use: 電線 1 本に先端を当て，充電の有無を調べるのに用いる。
    look: 先端が細く，胴に光る窓のある，ペンほどの大きさの器具が 2 種類
    clue: ペン形で，目盛もリード線もない。光や音で知らせる。
    lookAlikes: [pic_phase_tester, pic_multimeter, pic_clamp_meter, pic_lux_meter]
  - id: pic_lux_meter
    name: 照度計
    aliases: [しょうどけい, ルクスメータ]
    use: 照明で照らされた面の明るさを測るのに用いる。
    look: 白い半球の付いた部分がコードで本体につながり，表示部に 520 lx と出ている計器
    clue: 白い半球の受光部があり，単位が lx（ルクス）である。
    lookAlikes: [pic_insulation_tester, pic_clamp_meter, pic_phase_tester, pic_multimeter]
