tourmaline: { form: group, crystal: trigonal, length: 0.9, color: '#208c54', clarity: 0.82, matrix: pegmatite, layers: [[tip, 5, 0.36, '#e4487c'], [striations, 7, 0.6]] }
schorl: { form: group, crystal: trigonal, length: 0.85, color: '#131315', matrix: pegmatite, layers: [[striations, 7, 1]] }
elbaite: { form: column, crystal: trigonal, length: 1.3, color: '#30a860', clarity: 0.85, layers: [[base, 4, 0.4, '#e86c98'], [tip, 6, 0.12, '#2890a0'], [striations, 7, 0.6]] }
dravite: { form: column, crystal: trigonal, length: 0.6, color: '#583014', clarity: 0.4, layers: [[striations, 6, 0.5]] }
rubellite: { form: group, crystal: trigonal, color: '#d42460', clarity: 0.8, matrix: pegmatite, layers: [[striations, 7, 0.6]] }
indicolite: { form: column, crystal: trigonal, length: 1.4, color: '#14749c', clarity: 0.85, layers: [[striations, 7, 0.6]] }
watermelon-tourmaline: { form: faceted, crystal: trigonalSlice, color: '#2c9450', clarity: 0.55, layers: [[section, 14, 0.8, '#e4ecd0'], [section, 9, 0.68, '#e43c74'], [veins, 1.2, 0.05, '#f4e0e4']] }
