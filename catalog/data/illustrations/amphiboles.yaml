hornblende: { form: group, crystal: oblique, length: 1.2, color: '#1c221e', luster: resinous, matrix: granite, layers: [[striations, 7, 0.8]] }
actinolite: { form: jackstraw, crystal: blade, length: 2.6, color: '#2c7440', clarity: 0.4, matrix: schist }
tremolite: { form: spray, crystal: blade, length: 3, color: '#dce4d4', luster: silky, clarity: 0.25, matrix: marble }
anthophyllite: { form: chunk, color: '#988468', luster: silky, layers: [[rosettes, 1.2, 1, '#6c5c48', '#b8a488', '#8c7c64']] }
glaucophane: { form: parallel, crystal: oblique, length: 3, color: '#445078', luster: pearly, layers: [[striations, 6, 0.9]] }
riebeckite: { form: bundle, crystal: needle, length: 2, color: '#38486c', luster: silky }
