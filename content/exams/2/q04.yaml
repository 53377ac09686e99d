skill: ac-power
template: series-ac-power
givens: { volts: 200, resistance: 20, reactance: 15 }
position: ハ
