skill: earth-probe-layout
template: probe-layout
givens:
  drawn: true
  layouts:
    - { order: [P, E, C] }
    - { order: [E, P, C] }
    - { order: [E, C, P] }
    - { order: [E, P, C], spacingM: 1 }
position: ロ
