skill: symbol-conduit
template: symbol-conduit-size
position: ニ
