skill: plan-service-method
template: plan-service-method-wall
givens: { asks: barred }
position: イ
