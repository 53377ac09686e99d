skill: voltage-classes
template: voltage-in-class
givens:
  setup: high
  works:
    - { current: ac, volts: 700 }
    - { current: dc, volts: 700 }
    - { current: ac, volts: 7500 }
    - { current: dc, volts: 7500 }
position: イ
