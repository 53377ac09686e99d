skill: plan-earthing
template: plan-earthing-wire
position: ロ
