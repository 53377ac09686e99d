skill: delta-power
template: delta-total-power
givens: { lineVolts: 200, resistance: 32, reactance: 24 }
position: ニ
