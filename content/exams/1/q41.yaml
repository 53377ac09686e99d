skill: box-sleeve-count
template: box-sleeve-count
position: ハ
