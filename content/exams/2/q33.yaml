skill: symbol-breaker
template: symbol-breaker-name
position: ニ
