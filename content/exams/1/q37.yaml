skill: minimum-conductors
template: minimum-conductors
position: ロ
