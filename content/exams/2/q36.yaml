skill: plan-permitted-wire
template: plan-permitted-wire-buried
givens: { asks: code }
position: ロ
