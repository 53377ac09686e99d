skill: pick-breaker
template: pick-breaker
givens:
  choices:
    - pic_elcb_3p
    - pic_mccb_3p
    - pic_elcb_3p_neutral_loss
    - pic_motor_breaker
position: イ
