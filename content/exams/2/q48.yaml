skill: pick-receptacle
template: pick-receptacle
givens:
  choices:
    - pic_receptacle_20a_250v_e
    - pic_receptacle_e
    - pic_receptacle_three_phase_e
    - pic_receptacle_15a_250v_e
position: ニ
