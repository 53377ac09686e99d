skill: motor-speed
template: motor-speed
givens: { poles: 4, hertz: 50, wanted: running, machine: fan }
position: ロ
