import { upperFirst } from 'es-toolkit';
import type { Compound } from '../chemistry/classifyCompound.ts';
import { getElementName } from '../chemistry/elements.ts';

interface MineralGroup {
  family: string;
  /** The curated stone that describes the group. */
  parentId?: string;
  strunzPattern: RegExp;
}

const MINERAL_GROUPS: MineralGroup[] = [
  { family: 'Spinel family', strunzPattern: /^4\.BB\.05/ },
  { family: 'Apatite family', strunzPattern: /^8\.BN\.05/ },
  { family: 'Turquoise family', strunzPattern: /^8\.DD\.15/ },
  { family: 'Olivine family', parentId: 'olivine', strunzPattern: /^9\.AC\.(05|10)/ },
  { family: 'Garnet family', parentId: 'garnet', strunzPattern: /^9\.AD\.25/ },
  { family: 'Epidote family', strunzPattern: /^9\.BG\.05/ },
  { family: 'Beryl family', strunzPattern: /^9\.CJ\.05/ },
  { family: 'Tourmaline family', parentId: 'tourmaline', strunzPattern: /^9\.CK($|\.05)/ },
  { family: 'Pyroxene family', parentId: 'pyroxene', strunzPattern: /^9\.DA/ },
  { family: 'Amphibole family', strunzPattern: /^9\.D[DE]/ },
  { family: 'Mica family', parentId: 'mica', strunzPattern: /^9\.EC\.(15|2\d|30|35)/ },
  { family: 'Chlorite family', parentId: 'chlorite', strunzPattern: /^9\.EC\.55/ },
  { family: 'Clay family', strunzPattern: /^9\.(EC\.(40|45|50|60)|ED\.(05|10))/ },
  { family: 'Serpentine family', parentId: 'serpentine', strunzPattern: /^9\.ED\.15/ },
  { family: 'Feldspar family', parentId: 'feldspar', strunzPattern: /^9\.FA\.(30|35)/ },
  { family: 'Feldspathoid family', strunzPattern: /^9\.(FA\.05|FB\.(05|10))/ },
  { family: 'Scapolite family', parentId: 'scapolite', strunzPattern: /^9\.FB\.15/ },
  { family: 'Zeolite family', parentId: 'zeolite', strunzPattern: /^9\.G/ },
];

/** These occur in so many minerals that any other cation is more specific. The most specific comes first. */
const COMMON_CATIONS = ['Ca', 'Mg', 'Al', 'Na', 'K', 'NH₄', 'REE'];

export function findMineralGroup(strunzCode: string): MineralGroup | undefined {
  return MINERAL_GROUPS.find(({ strunzPattern }) => strunzPattern.test(strunzCode));
}

function findPrincipalCation(cations: string[]): string | undefined {
  if (cations.includes('U')) return 'U';
  return (
    cations.find((cation) => !COMMON_CATIONS.includes(cation)) ??
    COMMON_CATIONS.find((cation) => cations.includes(cation))
  );
}

/** Returns the family of a mineral that belongs to no well-known group, such as "Copper arsenates". */
export function getChemicalFamily({ chemicalClass, kind, cations }: Compound): string {
  if (chemicalClass === 'organic') return 'Organic minerals';
  if (kind === 'silica') return 'Silica minerals';
  if (kind === 'element') return 'Native elements';
  if (kind === 'alloy') return 'Natural alloys';
  const principalCation = findPrincipalCation(cations);
  return upperFirst(principalCation ? `${getElementName(principalCation)} ${kind}s` : `${kind}s`);
}
