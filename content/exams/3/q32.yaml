skill: symbol-box
template: symbol-box-name
position: ハ
