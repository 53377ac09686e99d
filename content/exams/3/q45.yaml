skill: device-rear-wiring
template: device-rear-wiring
givens: { variant: 1 }
position: ニ
