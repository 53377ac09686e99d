skill: symbol-receptacle
template: symbol-receptacle-reading
givens: { asks: mounting }
position: ハ
