needs: [wire-resistance-ratio]
keywords: [ていこうりつ, ろー, どうでんりつ, どうせんのていこう]
note:
  rule: |
    **抵抗率 ρ**（ロー）は，材質そのものの電気の通しにくさを表す。その逆数（1÷ρ）が，通しやすさを表す**導電率**である。
    長さ L，断面積 A の導線の抵抗は R = {ρL}/{A}。
    直径 D の円の面積は A = {πD²}/{4}。π（パイ）は円周率で，3.14 とする。
    ρ が［Ω・m］で太さが mm のときは，1 mm² = 10^{−6} m² の換算が入り，表の式になる。
    ρ が［Ω・mm²/m］のときや，太さが m で示されたときは，10^{6} は付かない。
  tables: [resistivity_formulas]
  why: 半径は D の半分なので，面積の式の分母に 2² = 4 が現れる。1 mm は 1 m の 1 000 分の 1（10^{−3}）で，面積ではその 2 乗の 100 万分の 1（10^{−6}）になる。これが R の式の分母に入るので，全体は 10^{6} 倍になる。
  example:
    template: resistivity-rearranged
    givens: { asked: resistivity, by: diameter, units: mixed }
  trap: 選択肢は，D が 2 乗か，L が 1 乗か，4 があるか，10 の指数が 6 か，の 4 点で見分ける。
  source: 導体の抵抗の式（R = ρL/A）
