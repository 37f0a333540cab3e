corundum: { form: group, crystal: spindle, color: '#94707c', clarity: 0.2, matrix: pegmatite, layers: [[steps, 6, 0.8], [clouds, 3, 0.5, '#707c98', '#a08070']] }
ruby: { form: embedded, crystal: hexagonal, length: 0.55, color: '#c41040', clarity: 0.78, matrix: marble, layers: [[steps, 6, 0.35]] }
sapphire: { form: faceted, crystal: brilliantCut, length: 1.25, color: '#1c48c0', luster: adamantine, clarity: 1 }
pink-sapphire: { form: faceted, crystal: brilliantCut, length: 1.25, color: '#f064a8', luster: adamantine, clarity: 1 }
purple-sapphire: { form: faceted, crystal: brilliantCut, color: '#8444c4', luster: adamantine, clarity: 1 }
yellow-sapphire: { form: faceted, crystal: stepCut, length: 0.9, color: '#f8d440', luster: adamantine, clarity: 1 }
chrysoberyl: { form: group, crystal: tablet, color: '#c4c440', clarity: 0.8, matrix: pegmatite, layers: [[striations, 8, 0.5]] }
alexandrite: { form: faceted, crystal: brilliantCut, length: 1.2, color: '#188c80', luster: adamantine, clarity: 1, layers: [[clouds, 1.1, 0.5, '#903484']] }
cats-eye: { form: cabochon, color: '#947018', clarity: 0.25, layers: [[catsEye, 18, 1, '#fcf4c8']] }
