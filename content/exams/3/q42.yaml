skill: box-sleeve-marks
template: box-sleeve-marks
position: ハ
