skill: symbol-cable
template: symbol-cable-name
position: イ
