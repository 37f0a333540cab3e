borax: { form: cluster, crystal: oblique, length: 0.7, color: '#f0eee8', luster: waxy, clarity: 0.15, matrix: clay }
ulexite: { form: rough, color: '#eceae2', luster: silky, clarity: 0.3, layers: [[fibers, 22, 1, '#b8b6ac', '#ecebe4', '#f8f8f4']] }
colemanite: { form: druse, crystal: wedge, color: '#f0e8d8', clarity: 0.72, matrix: shale }
howlite: { form: tumbled, color: '#f0eeea', layers: [[web, 1.9, 0.07, '#77777a'], [veins, 1.6, 0.3, '#8c8c90', '#b4b4b4']] }
