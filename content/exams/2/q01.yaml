skill: dc-open-terminal-voltage
template: open-terminal-voltage
givens: { shape: added-branch, ohms: [30, 60, 40, 10], closed: [true], volts: 120 }
position: ハ
