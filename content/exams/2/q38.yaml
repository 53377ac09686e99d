skill: plan-insulation-limit
template: plan-insulation-limit-megohms
givens: { asks: wires }
position: ロ
