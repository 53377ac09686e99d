skill: ac-power-factor
template: factor-from-amps
givens: { volts: 200, resistorAmps: 12, reactanceAmps: 5 }
position: ニ
