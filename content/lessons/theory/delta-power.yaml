needs: [star-current-voltage, ac-power]
keywords: [でるたけっせん, さんかくけっせん, ぜんしょうひでんりょく, さんそうでんりょく, せんでんりゅう, そうでんりゅう]
note:
  rule: |
    3 個の負荷を三角形につないだものが，**Δ 結線**（デルタ結線）である。
    **相電圧 = 線間電圧**，**線電流 = 相電流×√3**。
    全消費電力は，1 相の電力の 3 倍で，**P = 3I²R**。この I は相電流である。
    1 相のインピーダンス Z → 相電流（線間電圧÷Z）→ 3I²R の順に求める。
  figures: [fig_delta_currents]
  tables: [star_and_delta]
  why: どの負荷も 2 本の電線の間に直接つながるので，線間電圧がそのまま加わる。1 本の電線には 2 相分の電流が流れるが，位相がずれているので 2 倍でなく √3 倍になる。
  example:
    template: delta-total-power
    givens: { lineVolts: 200, resistance: 12, reactance: 16 }
  trap: I²R の R は抵抗だけで，リアクタンスやインピーダンスは入れない。図では長方形が抵抗，巻いた形がコイルである。負荷と線間電圧が同じなら，Δ 結線の電力は Y 結線の 3 倍になる。
  source: 三相交流回路の電圧・電流・電力の関係
