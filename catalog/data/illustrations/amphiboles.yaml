hornblende: { form: group, crystal: oblique, length: 1.2, color: '#1c221e', luster: resinous, matrix: granite, layers: [[striations, 7, 0.8]] }
actinolite: { form: jackstraw, crystal: blade, length: 2.6, color: '#2c7440', clarity: 0.4, matrix: schist }
tremolite: { form: spray, crystal: blade, length: 3, color: '#dce4d4', luster: silky, clarity: 0.25, matrix: marble }
anthophyllite: { form: spray, crystal: blade, length: 4.5, color: '#a08c6c', luster: silky, matrix: schist, layers: [[striations, 5, 0.8]] }
glaucophane: { form: parallel, crystal: oblique, length: 3, color: '#445078', luster: pearly, layers: [[striations, 6, 0.9]] }
riebeckite: { form: bundle, crystal: needle, length: 2, color: '#38486c', luster: silky }
