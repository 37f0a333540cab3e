import type { CatalogStone, StoneProperty } from '@lapidex/domain';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { describeProperty } from './describeProperty';
import { ExplainButton } from './ExplanationProvider';
import { PropertyLabel } from './PropertyLabel';
import { PropertyValue } from './PropertyValue';

/** The narrowest tile that fits the longest word, at the default text size. */
const MIN_TILE_WIDTH = 132;

/** The properties with one short value. Two of them share a row, and every other property has its own. */
const HALF_WIDTH_PROPERTIES: readonly StoneProperty[] = [
  'streak',
  'density',
  'cleavage',
  'crystalSystem',
  'chemicalClass',
  'rarity',
];

interface PropertyTilesProps {
  stone: CatalogStone;
  properties: readonly StoneProperty[];
}

/** A tile for each of `properties` that is recorded for `stone`. */
export function PropertyTiles({ stone, properties }: PropertyTilesProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View className="flex-row flex-wrap gap-2">
      {properties.map((property) => {
        const terms = describeProperty(stone, property);
        if (terms.length === 0) return null;
        const flexBasis = HALF_WIDTH_PROPERTIES.includes(property) ? MIN_TILE_WIDTH * fontScale : '100%';
        return (
          <View key={property} className="shrink grow" style={{ flexBasis }}>
            <ExplainButton
              property={property}
              className="grow gap-1 rounded-card bg-surface-subtle px-3.5 py-3"
            >
              <PropertyLabel property={property} />
              <View className="flex-row flex-wrap gap-x-4 gap-y-0.5">
                {terms.map((term) => (
                  <PropertyValue key={term.label} term={term} />
                ))}
              </View>
            </ExplainButton>
          </View>
        );
      })}
    </View>
  );
}
