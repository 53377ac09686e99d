skill: plan-bell-circuit
template: plan-bell-circuit-wire
givens: { asks: wire }
position: ロ
