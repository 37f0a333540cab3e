zeolite: { form: druse, crystal: blade, length: 0.6, color: '#f4dcc8', luster: pearly, clarity: 0.35, matrix: basalt, layers: [[clouds, 1.5, 0.5, '#f4f2ec']] }
stilbite: { form: sheaf, crystal: blade, length: 2, color: '#f8ccb4', luster: vitreous, clarity: 0.45 }
heulandite: { form: cluster, crystal: tablet, length: 1.2, color: '#f4b898', luster: vitreous, clarity: 0.55, matrix: basalt }
natrolite: { form: tufts, crystal: needle, length: 1.3, color: '#f4f0e8', clarity: 0.3, matrix: basalt }
scolecite: { form: spray, crystal: needle, length: 1.5, color: '#f6f4f0', clarity: 0.3, matrix: basalt }
mesolite: { form: tufts, crystal: needle, length: 3, color: '#f8f6f2', luster: silky, clarity: 0.3, matrix: greenstone }
analcime: { form: intergrown, crystal: trapezohedron, color: '#f0ece6', clarity: 0.4, matrix: basalt }
chabazite: { form: intergrown, crystal: rhombohedron, length: 1.35, color: '#f8d4bc', clarity: 0.6, matrix: basalt }
thomsonite: { form: tumbled, color: '#e8c0ac', layers: [[rosettes, 2, 1, '#e8b4a0', '#f4e0d0'], [orbs, 2, 0.95, '#38543c', '#f0e4d4', '#dc8c78', '#f4dcc8', '#58704c']] }
