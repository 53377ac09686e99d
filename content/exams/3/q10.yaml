skill: branch-circuit-design
template: branch-by-symbol
givens:
  chains:
    - { ratingA: 30, wire: 2.0mm, receptacleA: 30, count: 1 }
    - { ratingA: 30, wire: 8mm2, receptacleA: 15, count: 2 }
    - { ratingA: 30, wire: 2.6mm, receptacleA: 20, count: 2 }
    - { ratingA: 30, wire: 5.5mm2, receptacleA: 50, count: 1 }
position: ハ
