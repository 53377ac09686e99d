skill: symbol-luminaire
template: symbol-luminaire-name
position: ロ
