skill: clamp-meter
template: clamp-position
givens:
  system: 単相3線式
  earthed: true
  decoys:
    - [中性線]
    - [黒線, 中性線, 赤線, 接地線]
    - [黒線, 赤線]
position: ニ
