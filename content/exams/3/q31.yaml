skill: symbol-remote-control
template: symbol-remote-control-name
position: ロ
