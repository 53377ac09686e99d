skill: survey-receptacles
template: survey-receptacles
givens:
  choices:
    - pic_receptacle_e_double
    - pic_receptacle_weatherproof
    - pic_receptacle_et
    - pic_receptacle_eet_double
position: ハ
