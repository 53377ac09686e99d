skill: cable-for-run
template: cable-for-run
position: ハ
