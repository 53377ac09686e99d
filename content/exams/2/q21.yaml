skill: pilot-lamp-circuit
template: pilot-lamp-pick-circuit
givens: { mode: together, byName: false, load: 換気扇, layout: ladder }
position: ロ
