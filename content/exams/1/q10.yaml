skill: branch-circuit-design
template: branch-lawful
givens:
  chains:
    - { ratingA: 30, wire: 5.5mm2, receptacleA: 40, count: 1 }
    - { ratingA: 40, wire: 5.5mm2, receptacleA: 30, count: 1 }
    - { ratingA: 50, wire: 14mm2, receptacleA: 30, count: 1 }
    - { ratingA: 20, wire: 2.6mm, receptacleA: 20, count: 2 }
position: ニ
