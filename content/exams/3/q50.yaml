skill: survey-materials
template: survey-materials
givens:
  choices:
    - pic_ts_coupling
    - pic_flexible_box_connector
    - pic_threadless_coupling
    - pic_fep_connector
position: イ
