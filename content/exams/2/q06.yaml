skill: three-phase-line-loss
template: three-phase-line-loss
givens: { lengthM: 25, ohmPerKm: 2, lineA: 30 }
position: ハ
