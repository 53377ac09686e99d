skill: plan-service-height
template: plan-service-height-drop
givens: { asks: eased }
position: イ
