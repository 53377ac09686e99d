skill: three-phase-open-line
template: open-line-value
givens: { asked: delta-line-current, at: b, lineVolts: 200, ohms: 25 }
position: ハ
