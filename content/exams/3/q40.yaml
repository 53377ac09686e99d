skill: minimum-conductors
template: minimum-conductors
position: ハ
