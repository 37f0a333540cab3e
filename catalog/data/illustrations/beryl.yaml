beryl: { form: group, crystal: hexagonal, color: '#acd0ac', clarity: 0.5, matrix: pegmatite, layers: [[striations, 6, 0.3]] }
emerald: { form: group, crystal: hexagonal, color: '#109c64', clarity: 0.84, matrix: marble, layers: [[striations, 4, 0.15]] }
aquamarine: { form: group, crystal: hexagonal, length: 1.35, color: '#94d8ec', clarity: 0.9, matrix: pegmatite, layers: [[striations, 4, 0.15]] }
morganite: { form: embedded, crystal: hexagonal, length: 0.35, color: '#f8c0b8', clarity: 0.87, matrix: pegmatite }
heliodor: { form: column, crystal: hexagonal, length: 1.4, color: '#ecd448', clarity: 0.9, layers: [[striations, 4, 0.2]] }
goshenite: { form: group, crystal: hexagonal, length: 0.85, color: '#ecf0f0', clarity: 0.9, matrix: schist }
red-beryl: { form: group, crystal: hexagonal, length: 0.8, color: '#c81c50', clarity: 0.7, matrix: rhyolite }
