pyroxene: { form: group, crystal: oblique, length: 0.65, color: '#28342a', matrix: limestone, layers: [[striations, 5, 0.4]] }
clinopyroxene: { form: intergrown, crystal: oblique, length: 0.7, color: '#30482c', clarity: 0.2, matrix: marble }
augite: { form: embedded, crystal: oblique, length: 0.55, color: '#1e221e', luster: resinous, matrix: rhyolite }
diopside: { form: group, crystal: oblique, color: '#6ca458', clarity: 0.65, matrix: marble, layers: [[striations, 5, 0.3]] }
chrome-diopside: { form: column, crystal: oblique, length: 0.8, color: '#147c2c', clarity: 0.82, layers: [[striations, 5, 0.3]] }
hedenbergite: { form: spray, crystal: oblique, length: 3.5, color: '#303c28', matrix: ore, layers: [[striations, 4, 0.6]] }
aegirine: { form: cluster, crystal: spear, length: 2.4, color: '#141c16', matrix: pegmatite, layers: [[striations, 5, 0.5]] }
enstatite: { form: column, crystal: oblique, length: 0.75, color: '#746c40', luster: pearly, clarity: 0.2, layers: [[striations, 9, 0.6]] }
bronzite: { form: tumbled, color: '#48301c', layers: [[grains, 8, 0.7, '#5c4024', '#302014', '#6c4c2c'], [schiller, 6, 0.45, '#684420', '#a87c44']] }
hypersthene: { form: tumbled, color: '#1c1a1c', layers: [[chatoyancy, 5, 1, '#101012', '#18181a', '#302c30', '#7c7078']] }
spodumene: { form: column, crystal: blade, length: 0.8, color: '#dcd8c8', clarity: 0.5, layers: [[striations, 9, 0.8]] }
kunzite: { form: column, crystal: blade, length: 0.8, color: '#eca8dc', clarity: 0.9, layers: [[striations, 8, 0.5]] }
hiddenite: { form: column, crystal: blade, color: '#90d488', clarity: 0.9, layers: [[striations, 8, 0.5]] }
jade: { form: tumbled, color: '#388c50', luster: resinous, clarity: 0.3, layers: [[clouds, 2.5, 0.6, '#1c6838', '#80bc84']] }
jadeite: { form: cabochon, color: '#98d4a8', clarity: 0.35, layers: [[clouds, 1.8, 0.62, '#0c8c44', '#30b060']] }
nephrite: { form: freeform, color: '#386c30', luster: resinous, clarity: 0.25, layers: [[clouds, 3.5, 0.6, '#204820', '#588c40'], [spots, 14, 0.08, '#141c14']] }
