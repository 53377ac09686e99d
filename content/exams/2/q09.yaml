skill: feeder-design
template: feeder-current
givens: { motorsA: [15, 20, 25], othersA: [10, 10], demandPercent: 100 }
position: ロ
