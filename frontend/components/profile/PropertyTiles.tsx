import type { CatalogStone, StoneProperty } from '@lapidex/domain';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { describeProperty } from './describeProperty';
import { ExplainButton } from './ExplanationProvider';
import { PropertyLabel } from './PropertyLabel';
import { PropertyValue } from './PropertyValue';

/** The narrowest tile that fits the longest label, at the default text size. */
const MIN_TILE_WIDTH = 150;

/** The properties with one short value. Two of them share a row, and every other property has its own. */
const HALF_WIDTH_PROPERTIES: readonly StoneProperty[] = [
  'streak',
  'density',
  'cleavage',
  'crystalSystem',
  'chemicalClass',
  'rarity',
];

interface PropertyTileProps {
  stone: CatalogStone;
  property: StoneProperty;
}

function PropertyTile({ stone, property }: PropertyTileProps): ReactElement | null {
  const { fontScale } = useWindowDimensions();
  const terms = describeProperty(stone, property);
  if (terms.length === 0) return null;

  const flexBasis = HALF_WIDTH_PROPERTIES.includes(property) ? MIN_TILE_WIDTH * fontScale : '100%';
  const hasSwatches = property === 'colors';
  return (
    <View className="shrink grow" style={{ flexBasis }}>
      <ExplainButton property={property} className="grow gap-1 rounded-card bg-surface-subtle px-3.5 py-3">
        <PropertyLabel property={property} />
        <View className={`flex-row flex-wrap gap-y-0.5 ${hasSwatches ? 'gap-x-4' : 'gap-x-1.5'}`}>
          {terms.map((term, index) => (
            <PropertyValue
              key={term.label}
              term={term}
              hasTrailingComma={!hasSwatches && index < terms.length - 1}
            />
          ))}
        </View>
      </ExplainButton>
    </View>
  );
}

interface PropertyTilesProps {
  stone: CatalogStone;
  properties: readonly StoneProperty[];
}

/** A tile for each of `properties` that is recorded for `stone`. */
export function PropertyTiles({ stone, properties }: PropertyTilesProps): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-2">
      {properties.map((property) => (
        <PropertyTile key={property} stone={stone} property={property} />
      ))}
    </View>
  );
}
