skill: ac-series-voltage
template: series-coil-voltage
givens: { volts: 105, resistance: 12, reactance: 9 }
position: ロ
