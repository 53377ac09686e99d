skill: plan-bell-circuit
template: plan-bell-circuit-supply
givens: { asks: volts }
position: ハ
