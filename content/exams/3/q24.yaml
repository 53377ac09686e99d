skill: three-wire-voltages
template: three-wire-readings
givens: { spans: [redEarth, whiteEarth, blackRed] }
position: ハ
