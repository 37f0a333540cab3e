garnet: { form: intergrown, crystal: dodecahedron, color: '#841024', clarity: 0.7, matrix: schist }
almandine: { form: embedded, crystal: dodecahedron, color: '#681828', clarity: 0.45, matrix: schist }
pyrope: { form: faceted, crystal: brilliantCut, color: '#980c20', luster: adamantine, clarity: 1 }
spessartine: { form: intergrown, crystal: trapezohedron, color: '#ec6410', clarity: 0.78, matrix: pegmatite }
grossular: { form: intergrown, crystal: dodecahedron, color: '#a8b860', clarity: 0.45, matrix: marble }
andradite: { form: intergrown, crystal: dodecahedron, color: '#54401c', luster: adamantine, clarity: 0.35, matrix: limestone }
uvarovite: { form: crust, crystal: dodecahedron, color: '#0c9840', luster: adamantine, clarity: 0.55, matrix: ore }
rhodolite: { form: faceted, crystal: brilliantCut, length: 1.25, color: '#b42464', luster: adamantine, clarity: 1 }
tsavorite: { form: faceted, crystal: brilliantCut, length: 1.2, color: '#14a444', luster: adamantine, clarity: 1 }
hessonite: { form: druse, crystal: dodecahedron, color: '#c45c1c', clarity: 0.78, matrix: greenstone }
demantoid: { form: embedded, crystal: dodecahedron, color: '#5cb42c', luster: adamantine, clarity: 0.88, matrix: limestone }
