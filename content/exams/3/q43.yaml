skill: pick-switch
template: pick-switch
givens:
  choices:
    - pic_switch_locator_lamp
    - pic_switch_delay
    - pic_switch_pilot_lamp
    - pic_switch_two_pole
position: イ
