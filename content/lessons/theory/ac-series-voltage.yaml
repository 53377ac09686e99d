needs: [ac-reactance-phase]
keywords: [いんぴーだんす, ちょくれつかいろ, りあくたんす, さんへいほう, こうりゅうかいろ]
note:
  rule: |
    抵抗 R とリアクタンス X を合わせた，交流の流れにくさを**インピーダンス Z**［Ω］という。
    直列では Z = √{R²+X²}。R と X を直角の 2 辺とする三角形の，斜辺に当たる。
    電流は I = V÷Z。抵抗の電圧は V_{R} = IR，コイルの電圧は V_{X} = IX になる。
    電圧も同じ形の三角形になり，V = √{V_{R}²+V_{X}²}。
    コンデンサも直列にあれば，コイルとのリアクタンスの差を X とする。
    よく出る辺の比は，3：4：5，5：12：13，8：15：17。
  figures: [fig_impedance_triangle]
  why: 抵抗の電圧とコイルの電圧は位相が 90° ずれていて，同時には最大にならない。そのため，合わせた電圧は単純な和より小さい。
  example:
    template: series-resistor-voltage
    givens: { volts: 100, resistance: 16, reactance: 12 }
  trap: 電源が 100 V で抵抗が 80 V のとき，コイルは 20 V ではなく 60 V である。直流のように足し引きしない。
  source: 交流回路のオームの法則
