skill: contact-resistance-heat
template: contact-heat
givens: { ohms: 0.3, amps: 20, minutes: 30 }
position: ロ
