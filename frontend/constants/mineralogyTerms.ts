import type { ChemicalClass, CrystalSystem } from '@lapidex/domain';
import type { Term } from './traitTerms';

export const CRYSTAL_SYSTEM_TERMS: Record<CrystalSystem, Term> = {
  cubic: { label: 'Cubic', explanation: 'Three equal axes at right angles, like a sugar cube.' },
  tetragonal: { label: 'Tetragonal', explanation: 'Like a cube stretched or squashed in one direction.' },
  hexagonal: { label: 'Hexagonal', explanation: 'Looks the same six times in one turn, like a pencil.' },
  trigonal: {
    label: 'Trigonal',
    explanation: 'Looks the same three times in one turn around its main axis.',
  },
  orthorhombic: {
    label: 'Orthorhombic',
    explanation: 'Three unequal axes at right angles, like a matchbox.',
  },
  monoclinic: { label: 'Monoclinic', explanation: 'Like a matchbox that leans in one direction.' },
  triclinic: { label: 'Triclinic', explanation: 'Three unequal axes, none at right angles to another.' },
  amorphous: {
    label: 'No crystals',
    technicalTerm: 'amorphous',
    explanation: 'Its atoms follow no repeating pattern, as in glass.',
  },
  'not-applicable': {
    label: "Doesn't apply",
    explanation: 'A rock or a mixture has no single crystal system.',
  },
};

export const CHEMICAL_CLASS_TERMS: Record<ChemicalClass, Term> = {
  silicate: {
    label: 'Silicate',
    explanation: "Built on silicon and oxygen, like most of the Earth's crust.",
  },
  carbonate: {
    label: 'Carbonate',
    explanation: 'Built on carbon and oxygen, like calcite. Includes nitrates.',
  },
  oxide: { label: 'Oxide', explanation: 'A metal joined to oxygen, like hematite. Includes hydroxides.' },
  sulfide: {
    label: 'Sulfide',
    explanation: 'A metal joined to sulfur, like pyrite. Includes sulfosalts, arsenides and tellurides.',
  },
  sulfate: { label: 'Sulfate', explanation: 'Built on sulfur and oxygen, like gypsum.' },
  phosphate: {
    label: 'Phosphate',
    explanation: 'Built on phosphorus and oxygen, like apatite. Includes arsenates and vanadates.',
  },
  halide: {
    label: 'Halide',
    explanation: 'A salt of chlorine, fluorine, bromine or iodine, like rock salt.',
  },
  borate: { label: 'Borate', explanation: 'Built on boron and oxygen, like borax.' },
  tungstate: {
    label: 'Tungstate',
    explanation: 'Built on tungsten and oxygen, like scheelite. Includes molybdates and chromates.',
  },
  'native-element': { label: 'Native element', explanation: 'A pure element or a natural alloy, like gold.' },
  organic: {
    label: 'Organic',
    explanation: 'Made of carbon compounds, mostly from living things, like amber.',
  },
  mixture: { label: 'Mixture', explanation: 'Several substances together, as in most rocks.' },
};
