skill: symbol-switch
template: symbol-switch-name
position: ニ
