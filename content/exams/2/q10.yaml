skill: branch-circuit-design
template: branch-unlawful
givens:
  chains:
    - { ratingA: 40, wire: 8mm2, receptacleA: 20, count: 2 }
    - { ratingA: 20, wire: 1.6mm, receptacleA: 15, count: 2 }
    - { ratingA: 50, wire: 14mm2, receptacleA: 40, count: 1 }
    - { ratingA: 30, wire: 5.5mm2, receptacleA: 30, count: 1 }
position: イ
