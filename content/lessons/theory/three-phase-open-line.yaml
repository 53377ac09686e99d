needs: [delta-power, dc-current-division]
keywords: [だんせん, けっそう, いっせんだんせん, さんそうかいろ]
note:
  rule: |
    3 本の電線のうち 1 本が切れる（**断線**する）と，残った 2 本の線間電圧だけが加わる**単相の回路**になる。
    **Y 結線**：切れた線の抵抗には電流が流れず，残りの 2 個が直列になる。1 個の電圧は線間電圧の半分。
    **Δ 結線**：残った 2 線の間の 1 個には，線間電圧がそのまま加わる。ほかの 2 個は直列になり，電圧も電流も半分になる。
    どちらの結線でも，全体の消費電力は断線前の半分になる。
  figures: [fig_after_open_line]
  tables: [before_and_after_open_line]
  why: 電線が 2 本になると電圧は 1 つしかなく，位相のずれから来る √3 は現れない。描き直せば，直流の直並列回路と同じ計算で解ける。
  example:
    template: open-line-value
    givens: { asked: star-voltage, at: c, lineVolts: 210, ohms: 15 }
  trap: ×印の位置を確かめる。Δ 結線の三角形の 1 辺が切れたときは，残りの 2 個に線間電圧が加わり続けるので，電力は 3 分の 2 になる。
  source: 三相交流回路の電圧・電流・電力の関係
