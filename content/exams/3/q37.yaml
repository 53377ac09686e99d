skill: symbol-conduit
template: symbol-conduit-name
position: ハ
