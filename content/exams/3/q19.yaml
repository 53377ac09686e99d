skill: sleeve-size-and-mark
template: sleeves-for-two-joints
givens:
  a: { of16: 3, of20: 1 }
  b: { of16: 0, of20: 2 }
position: ハ
