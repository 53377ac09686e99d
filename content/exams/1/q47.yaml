skill: box-sleeve-marks
template: box-sleeve-marks
position: ロ
