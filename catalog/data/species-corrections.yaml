# Values that replace or add to the imported facts of a further species, by id.

# Disagreements without a majority, each settled on a value that one of the sources gives.
aeschynite-y: { density: [4.82, 4.93] }
birnessite: { density: [3, 3], crystalSystem: monoclinic }
bismite: { density: [8.64, 9.22] }
bismutite: { density: [6.7, 7.4] }
clintonite: { mohs: [3.5, 6] }
cookeite: { density: [2.58, 2.69] }
halloysite: { mohs: [2, 2.5] }
hercynite: { density: [3.95, 4.39] }
heterogenite: { density: [4.13, 4.47] }
linnaeite: { density: [4.77, 4.77] }
metatyuyamunite: { crystalSystem: orthorhombic }
polybasite: { mohs: [2.5, 3] }
thortveitite: { mohs: [6, 7] }
