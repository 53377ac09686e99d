skill: pick-breaker
template: pick-breaker
givens:
  choices:
    - pic_elcb_2p
    - pic_mccb_2p1e
    - pic_mccb_2p2e
    - pic_mccb_3p_neutral_loss
position: ハ
