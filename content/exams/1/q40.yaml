skill: symbol-appliance
template: symbol-appliance-blank
givens: { asks: suffix }
position: ロ
