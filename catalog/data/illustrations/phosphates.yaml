apatite: { form: group, crystal: hexagonal, length: 0.85, color: '#1c9cb4', clarity: 0.7, matrix: dolomite }
turquoise: { form: tumbled, color: '#44bcc8', luster: greasy, layers: [[clouds, 3, 0.5, '#38acb0', '#70d0d8'], [web, 2.8, 0.17, '#3c2c20', '#6c5034']] }
variscite: { form: sawn, color: '#58bc84', luster: waxy, matrix: rind, layers: [[clouds, 3, 0.6, '#34a068', '#98d8b0'], [web, 1.7, 0.4, '#8c7040', '#d8c47c', '#e8e4c8']] }
pyromorphite: { form: druse, crystal: hexagonal, length: 0.85, color: '#84b428', luster: resinous, clarity: 0.25, matrix: gossan }
mimetite: { form: druse, crystal: spindle, color: '#f0ac20', luster: resinous, clarity: 0.35, matrix: gossan }
vanadinite: { form: druse, crystal: hexagonal, length: 0.22, color: '#cc2c10', luster: adamantine, clarity: 0.4, matrix: sandstone }
autunite: { form: druse, crystal: squarePlate, color: '#ccdc30', luster: pearly, clarity: 0.3, matrix: granite }
torbernite: { form: druse, crystal: squarePlate, color: '#1c9c50', clarity: 0.45, matrix: granite }
carnotite: { form: lump, color: '#b89870', luster: dull, layers: [[clouds, 2.5, 0.6, '#dcc020', '#f4e030'], [patches, 4, 0.4, '#f0dc28']] }
monazite: { form: embedded, crystal: oblique, length: 0.45, color: '#a05428', luster: resinous, clarity: 0.25, matrix: pegmatite }
vivianite: { form: group, crystal: blade, color: '#106460', clarity: 0.8, matrix: gossan, layers: [[striations, 6, 0.4], [base, 2, 0.5, '#14346c']] }
wavellite: { form: chunk, color: '#84ac58', luster: silky, layers: [[rosettes, 2.1, 1, '#3c6434', '#8cbc60', '#c4dc98', '#4c7c44']] }
adamite: { form: tufts, crystal: chisel, length: 2.4, color: '#ccd848', clarity: 0.55, matrix: gossan }
erythrite: { form: tufts, crystal: blade, length: 2.6, color: '#bc2470', clarity: 0.4, matrix: ore }
lazulite: { form: embedded, crystal: octahedron, length: 1.45, color: '#204898', clarity: 0.25, matrix: quartz }
amblygonite: { form: column, crystal: oblique, length: 0.6, color: '#f0e8b8', luster: greasy, clarity: 0.55 }
brazilianite: { form: group, crystal: oblique, length: 0.7, color: '#d4d850', clarity: 0.8, matrix: pegmatite, layers: [[striations, 6, 0.4]] }
phosphosiderite: { form: tumbled, color: '#bc88c8', luster: greasy, layers: [[clouds, 3, 0.5, '#a870b8', '#d4a8d8'], [veins, 1.4, 0.2, '#e8d8ac']] }
purpurite: { form: rough, color: '#803888', luster: silky, layers: [[clouds, 3, 0.6, '#5c246c', '#a854ac'], [patches, 3, 0.25, '#34282c']] }
conichalcite: { form: crust, crystal: trapezohedron, color: '#58b030', luster: greasy, matrix: gossan }
