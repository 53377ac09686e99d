skill: meter-connection
template: meter-hookup-drawn
givens:
  order: [V, A, W]
  decoys:
    - { order: [A, V, W], slip: swapped }
    - { order: [V, A, W], slip: wattmeterLooped }
    - { order: [A, V, W], slip: voltmeterInLine }
position: イ
