skill: plan-insulation-limit
template: plan-insulation-limit-megohms
givens: { asks: earth }
position: イ
