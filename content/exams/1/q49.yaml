skill: survey-switches
template: survey-switches
givens:
  choices:
    - pic_switch_four_way
    - pic_switch_delay
    - pic_switch_locator_lamp
    - pic_switch_two_pole
position: ニ
