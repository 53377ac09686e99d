skill: cord-ampacity
template: thinnest-cord
givens: { volts: 100, watts: 1400 }
position: ハ
