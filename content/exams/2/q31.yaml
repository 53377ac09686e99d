skill: symbol-motor-control
template: symbol-motor-control-name
position: ハ
