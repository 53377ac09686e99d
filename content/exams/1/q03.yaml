skill: heater-energy
template: heater-heat
givens: { rating: power, asked: heat, watts: 1200, minutes: 75 }
position: ニ
