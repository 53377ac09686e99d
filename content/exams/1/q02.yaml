skill: wire-resistance-ratio
template: wire-ratio
givens: { by: diameter, sizeA: 2.0, lengthA: 90, sizeB: 4.0, lengthB: 30 }
position: ハ
