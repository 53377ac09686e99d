skill: three-wire-drop
template: three-wire-unbalanced-voltage
givens: { halfSupplyV: 105, wireOhm: 0.1, loadsA: [20, 30], load: B }
position: ロ
