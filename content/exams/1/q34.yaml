skill: receptacle-blade-pattern
template: receptacle-blade-pattern-face
position: ハ
