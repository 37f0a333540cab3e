import { parseColors } from './parseColors.ts';

const NO_FLUORESCENCE_PATTERN = /^(?:\w+ly )?(?:no\b|not\b|non|inert|does not|nil\b)/;
/** Statements about exceptional specimens, associated minerals or other kinds of excitation. */
const DOUBTFUL_FLUORESCENCE_PATTERN =
  /\b(?:not?\b|non|neither|rare|some|occasional|associated|inert)|cathodo|x-ray/;

/** Returns undefined when `text` does not settle whether a typical specimen fluoresces. */
export function parseFluorescence(text: string): boolean | undefined {
  const [statement = ''] = text
    .trim()
    .toLowerCase()
    .split(/[.;\n]/);
  if (/^not (?:reported|determined|tested)|^no data/.test(statement)) return undefined;
  if (NO_FLUORESCENCE_PATTERN.test(statement)) return false;
  if (DOUBTFUL_FLUORESCENCE_PATTERN.test(statement)) return undefined;
  return statement.includes('fluoresc') || parseColors(statement).length > 0 ? true : undefined;
}

/** Only ferromagnetism and ferrimagnetism are strong enough for a household magnet. */
export function parseMagnetism(text: string): boolean | undefined {
  if (/\bferr[oi]magnetic|(?:strongly|highly) magnetic|^magnetic\W*$/i.test(text)) return true;
  return /(?:non-?|not |para|dia|antiferro)magnetic/i.test(text) ? false : undefined;
}

/** Returns true when `text` states that the mineral dissolves readily in water, and otherwise undefined. */
export function parseWaterSolubility(text: string): true | undefined {
  const isSoluble = /water[- ]soluble|\bin (?:cold )?(?:water|h2o)\b/i.test(text);
  const isQualified = /insoluble|\bnot?\b|poorly|slight|sparing|slowly|partial|low\b/i.test(text);
  return isSoluble && !isQualified ? true : undefined;
}
