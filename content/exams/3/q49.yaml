skill: survey-receptacles
template: survey-receptacles
givens:
  choices:
    - pic_receptacle_et_double
    - pic_receptacle_20a_250v_e
    - pic_receptacle_locking
    - pic_receptacle_e_double
position: ニ
