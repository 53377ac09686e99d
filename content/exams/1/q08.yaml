skill: ampacity-derating
template: conduit-ampacity
givens: { conduit: steel, size: 5.5mm2, wires: 6 }
position: ロ
