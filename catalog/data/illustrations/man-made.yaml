slag: { form: conchoidal, color: '#2c8494', luster: resinous, layers: [[swirls, 1, 0.9, '#143c44', '#28849c', '#88c4c4'], [vesicles, 7, 0.35, '#142428']] }
sea-glass: { form: shard, color: '#8cd4c0', luster: waxy, clarity: 0.5, layers: [[core, 3, 0.7, '#60bca4'], [clouds, 70, 0.3, '#b8e8d8']] }
brick: { form: brick, color: '#b05434', luster: dull, layers: [[clouds, 3, 0.5, '#944028', '#c47048'], [vesicles, 14, 0.25, '#5c2818'], [grains, 30, 0.04, '#e0c8a8']] }
concrete: { form: rough, color: '#b4b2aa', luster: dull, layers: [[grains, 44, 0.3, '#8c8a84', '#d0ccc4'], [pebbles, 6, 0.45, '#7c7a78', '#b89c7c', '#dcd8cc', '#5c5c5c'], [vesicles, 13, 0.15, '#64625c']] }
asphalt: { form: lump, color: '#262628', luster: waxy, layers: [[clasts, 11, 0.75, '#38383a', '#2c2c2e', '#48484a', '#8c8a84']] }
opalite: { form: tumbled, color: '#c4dcf4', clarity: 0.55, layers: [[sheen, 1.4, 0.6, '#f8d8a8', '#f0e0e0', '#a4ccf8']] }
goldstone: { form: tumbled, color: '#9c4418', layers: [[glitter, 58, 0.85, '#f8a858', '#e8803c', '#fcd098']] }
blue-goldstone: { form: tumbled, color: '#10143c', layers: [[glitter, 58, 0.4, '#6c80e0', '#b4c0f8', '#5848b0']] }
dyed-howlite: { form: tumbled, color: '#20bcd8', layers: [[web, 2, 0.07, '#38484c'], [veins, 1.6, 0.2, '#28707c']] }
dyed-agate: { form: sawn, color: '#1c60d0', clarity: 0.1, matrix: rind, layers: [[fortification, 22, 1, '#0c3cb0', '#58a8ec', '#082478', '#e0ecf8', '#1464d4']] }
aura-quartz: { form: cluster, color: '#78ccec', luster: adamantine, clarity: 0.75, matrix: quartz, layers: [[tarnish, 1.8, 0.8, '#f4d868', '#f488cc', '#8c8cf4', '#48c8f0', '#78ecc0']] }
carborundum: { form: druse, crystal: hexagonalPlate, color: '#34343c', luster: metallic, layers: [[tarnish, 2, 0.72, '#c8a038', '#a840a0', '#3848c8', '#20a0b0', '#48a858']] }
silicon: { form: conchoidal, color: '#a0a8b8', luster: metallic, layers: [[ripples, 26, 0.35]] }
cubic-zirconia: { form: faceted, crystal: brilliantCut, length: 1.25, color: '#f2f0f6', luster: adamantine, clarity: 1 }
lab-grown-bismuth: { form: hopper, color: '#c8c0c0', luster: metallic, layers: [[tarnish, 0.9, 1, '#58c890', '#f0c848', '#e060b0', '#6858e0', '#38a8e8']] }
