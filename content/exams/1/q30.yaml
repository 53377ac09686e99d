skill: general-use-facilities
template: facility-in-class
givens:
  setup: general
  works:
    - { building: 事務所, kw: 35, highVoltage: true }
    - { plant: wind, kw: 3 }
    - { plant: solar, kw: 9 }
    - { plant: engine, kw: 15 }
position: ハ
