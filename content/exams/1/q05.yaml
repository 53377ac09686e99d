skill: star-current-voltage
template: star-line-current
givens: { lineVolts: 200, resistance: 12, reactance: 16 }
position: ハ
