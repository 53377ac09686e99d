skill: plan-earthing
template: plan-earthing-class
position: ニ
