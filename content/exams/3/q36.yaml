skill: plan-branch-breaker
template: plan-branch-breaker-elements
givens: { asks: pair }
position: イ
