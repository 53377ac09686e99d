skill: insulation-limits
template: insulation-readings
givens:
  works:
    - { circuit: twoWire100, megohms: 0.08 }
    - { circuit: threeWire200, megohms: 0.13 }
    - { circuit: threePhase200, megohms: 0.15 }
    - { circuit: threePhase400, megohms: 0.35 }
position: ロ
