skill: fittings-for-run
template: fitting-for-job
givens:
  about: toBox
  choices:
    - pic_ve_box_connector
    - pic_pf_box_connector
    - pic_threadless_box_connector
    - pic_pf_coupling
position: ロ
