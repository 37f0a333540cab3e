amber: { form: tumbled, color: '#f8a818', clarity: 0.85, layers: [[clouds, 1.5, 0.35, '#e07c0c'], [glitter, 14, 0.05, '#fcc840'], [moss, 2.5, 0.01, '#7c400c']] }
copal: { form: tumbled, color: '#f8dc78', clarity: 0.85, layers: [[glitter, 20, 0.06, '#fcf0b8'], [moss, 3, 0.01, '#7c5018']] }
jet: { form: tumbled, color: '#161514', luster: resinous }
pearl: { form: sphere, color: '#f2e8de', luster: pearly, layers: [[sheen, 1.2, 0.45, '#f8ece4', '#f4d4dc', '#d4e8e0']] }
coral: { form: branches, color: '#dc4430', luster: greasy }
ammolite: { form: freeform, color: '#3c2c20', layers: [[schiller, 1.6, 1, '#2458d0', '#18b848', '#e4cc18', '#e83814', '#a81414'], [web, 6, 0.1, '#241a14']] }
mother-of-pearl: { form: shard, color: '#ece8e4', luster: pearly, layers: [[swirls, 1.2, 0.7, '#b8dcd8', '#f4f0e8', '#ecd4e0', '#f4f0e0', '#c4ccec'], [laminae, 1.5, 0.4]] }
