skill: three-wire-loss
template: three-wire-loss-by-power
givens: { wireOhm: 0.15, loadW: 2000 }
position: ハ
