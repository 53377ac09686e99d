skill: symbol-line-style
template: symbol-line-style-name
position: イ
