skill: dc-current-division
template: branch-current
givens: { shape: ladder, ohms: [4, 8, 6, 12], volts: 96, target: 8 }
position: ロ
