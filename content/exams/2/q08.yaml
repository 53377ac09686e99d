skill: ampacity-derating
template: cable-ampacity
givens: { cable: vvr, size: 2.6mm, cores: 3 }
position: ハ
