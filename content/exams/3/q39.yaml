skill: symbol-motor-control
template: symbol-motor-control-meaning
givens: { asks: use }
position: ニ
