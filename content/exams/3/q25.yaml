skill: leakage-current-limit
stem: |
  停電が難しく絶縁抵抗を測定できない施設で，通電したまま回路ごとの漏えい電流を測り，次の値を得た。「電気設備の技術基準の解釈」により，この値から絶縁性能があると**判断できる**回路を全て挙げたものは。
  A：単相 100 V の照明回路で，0.1 mA
  B：単相 100 V のコンセント回路で，0.9 mA
  C：三相 200 V のポンプ回路で，1.8 mA
  D：三相 200 V の冷凍機回路で，12 mA
choices:
  - text: A のみ
    reason: 絶縁抵抗の 0.1 MΩ と数字を取り違えている。0.9 mA の B も 1 mA 以下である。
  - text: A，B
    correct: true
    reason: 1 mA 以下の回路は，この二つである。
  - text: A，B，C
    reason: 200 V の回路でも上限は 2 mA にならない。1.8 mA の C は 1 mA を超えている。
  - text: A，B，C，D
    reason: 漏電遮断器の感度電流（15 mA や 30 mA）と混同している。C と D は 1 mA を超えている。
point: 漏えい電流で判断するときの上限は，電圧に関係なく 1 mA である。
working:
  - 絶縁抵抗の測定が困難な低圧の電路は，使用電圧が加わった状態の漏えい電流で判断してよい。
  - A の 0.1 mA と B の 0.9 mA は，1 mA 以下なので絶縁性能がある。
  - C の 1.8 mA と D の 12 mA は，1 mA を超えている。
remember: 100 V ÷ 0.1 MΩ = 1 mA。200 V ÷ 0.2 MΩ も同じ 1 mA。
explanationImage: fig_leakage_clamp
source: 電技解釈 第14条
