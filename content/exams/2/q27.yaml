skill: meter-dial-symbols
template: dial-symbol-pair
givens:
  shown: { movement: movingIron, posture: upright }
  mistaken: { movement: movingCoil, posture: flat }
position: ハ
