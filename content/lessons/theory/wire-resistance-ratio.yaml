needs: [ohm-power-formulas]
keywords: [でんせんのていこう, だんめんせき, ちょっけい, どうせん, なんどうせん, なんばい, すけあ]
note:
  rule: |
    電線にも，わずかな抵抗がある。同じ材質なら，抵抗は**長さに比例**し，**断面積に反比例**する。
    断面積は，電線を輪切りにした切り口の面積で，直径の 2 乗に比例する。
    2 本を比べるときは，長さによる倍率と太さによる倍率を掛け合わせる。
    「長さ÷断面積」が同じ電線どうしは，抵抗が等しい。
    直径［mm］と断面積［mm²］が混ざっていたら，断面積にそろえる。
  figures: [fig_wire_proportions]
  tables: [solid_wire_areas]
  why: 長さを 2 倍にするのは，同じ電線を 2 本直列にするのと同じである。断面積を 4 倍にするのは，4 本を並列にするのと同じである。
  example:
    template: wire-ratio
    givens: { by: diameter, sizeA: 1.6, lengthA: 100, sizeB: 3.2, lengthB: 50 }
  trap: 直径が 2 倍なら，抵抗は半分でなく 4 分の 1 になる。太さが断面積で示されたときは，2 乗しない。
  source: 導体の抵抗の式（R = ρL/A）
