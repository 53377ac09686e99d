skill: plan-entrance-switch
template: plan-entrance-switch-limits
givens: { asks: length }
position: ニ
