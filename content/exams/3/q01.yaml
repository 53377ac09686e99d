skill: dc-current-division
template: branch-current
givens: { shape: ladder, ohms: [6, 14, 30, 4], volts: 80, target: 14 }
position: ロ
