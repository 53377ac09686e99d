skill: water-heating
template: water-energy
givens: { kg: 120, from: 15, to: 60, percent: 100 }
position: ハ
