skill: box-connector-count
template: box-connector-count
position: ロ
