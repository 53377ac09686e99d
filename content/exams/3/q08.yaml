skill: ampacity-derating
template: conduit-thinnest-wire
givens: { conduit: pf, wires: 4, leastA: 20, stranded: false }
position: ロ
