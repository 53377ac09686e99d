skill: overcurrent-trip-time
template: trip-time
givens: { device: breaker, ratingA: 50, overload: double }
position: ロ
