skill: drop-single-load
template: route-drop
givens: { lengthM: 20, ohmPerKm: 5, loadW: 1500, loadV: 100 }
position: ロ
