skill: symbol-switch
template: symbol-switch-meaning
givens: { asks: use }
position: イ
