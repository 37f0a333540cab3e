iron-meteorite: { form: dimpled, color: '#68625e', luster: metallic, layers: [[clouds, 3, 0.35, '#5c4030', '#3c3836']] }
stony-meteorite: { form: sawn, color: '#8c8070', luster: waxy, matrix: fusion-crust, layers: [[clouds, 3, 0.5, '#7c5838', '#948c80'], [pebbles, 12, 0.6, '#c0b8a8', '#68605a', '#a89478'], [metalFlecks, 24, 0.2, '#e0e0e0']] }
pallasite: { form: sawn, color: '#a87018', clarity: 0.3, matrix: fusion-crust, layers: [[grains, 12, 0.9, '#6c3c10', '#c08818', '#94741c', '#a86010'], [metalWeb, 4.4, 0.92, '#a4a8ac']] }
tektite: { form: dimpled, color: '#18181a', luster: resinous, layers: [[vesicles, 11, 0.7, '#0c0c0c']] }
moldavite: { form: dimpled, color: '#587c20', clarity: 0.72, layers: [[fibers, 9, 0.4, '#3c5c14', '#7c9c34'], [striations, 14, 1]] }
libyan-desert-glass: { form: dimpled, color: '#ecdc88', luster: greasy, clarity: 0.7 }
impactite: { form: rough, color: '#a09c90', luster: dull, layers: [[clasts, 11, 0.45, '#d8d4c8', '#74706a'], [patches, 3, 0.25, '#28282a'], [clasts, 4, 0.25, '#e0d8c8', '#a07c64']] }
fulgurite: { form: tube, color: '#bcac90', luster: dull, matrix: fusion-crust, layers: [[grains, 36, 0.6, '#d8ccb4', '#8c806c'], [vesicles, 10, 0.3, '#645848']] }
