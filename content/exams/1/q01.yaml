skill: combined-resistance
template: network-resistance
givens: { shape: nested, ohms: [10, 15, 6, 4] }
position: ロ
