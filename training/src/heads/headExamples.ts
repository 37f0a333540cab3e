import {
  type CatalogStone,
  mapTraits,
  STONE_FIELD_BY_TRAIT,
  type Trait,
  TRAIT_LABELS,
} from '@lapidex/domain';
import { groups, sum } from 'd3-array';
import { indexStonesByLabel, type TrainingPhoto, type VisibleTraits } from '../dataset.ts';
import { encodeRankedValues } from './stoneAttributes.ts';

const SOURCE_PRIOR_SHARE = 0.8;
/** The traits for which a photo nearly always shows one of the values in its stone's record. */
const WEAKLY_SUPERVISED_TRAITS: readonly Trait[] = ['luster', 'texture'];
const UNRECORDED_LABEL_PLAUSIBILITY = 0.02;

export interface HeadExample {
  photo: TrainingPhoto;
  /** Per class: 1 when the stone counts as correct. A photo labelled quartz may show any of its varieties. */
  acceptedClasses: Uint8Array;
  classLogPriors: Float32Array;
  /** Per label: the share of the visible labels, or zeros when the trait was not labelled. */
  labelTargets: Record<Trait, number[]>;
  /** Per label: how plausible the stone's record makes it, or ones where the record is not used. */
  labelPlausibilities: Record<Trait, number[]>;
}

export interface HeadDataset {
  /** The stones that get reference descriptors: the curated ones and all others that have a photo. */
  classes: CatalogStone[];
  examples: HeadExample[];
}

interface ResolvedPhoto extends TrainingPhoto {
  stone: CatalogStone;
}

function countPhotos(classes: readonly CatalogStone[], photos: readonly ResolvedPhoto[]): number[] {
  return classes.map((stone) => sum(photos, (photo) => Number(photo.stone === stone)));
}

/**
 * Each source has its own backdrop and its own choice of stones. Adding the source's class frequencies to
 * the logits during training leaves the heads nothing to gain from recognizing the source.
 */
function computeClassLogPriors(
  sourceCounts: readonly number[],
  overallCounts: readonly number[],
): Float32Array {
  const sourceScale = SOURCE_PRIOR_SHARE / sum(sourceCounts);
  const overallScale = (1 - SOURCE_PRIOR_SHARE) / sum(overallCounts);
  return Float32Array.from(sourceCounts, (count, classIndex) =>
    Math.log(sourceScale * count + overallScale * overallCounts[classIndex]),
  );
}

function computePlausibilities(stone: CatalogStone, trait: Trait, isLabelled: boolean): number[] {
  if (isLabelled || !WEAKLY_SUPERVISED_TRAITS.includes(trait)) return TRAIT_LABELS[trait].map(() => 1);
  return encodeRankedValues(stone[STONE_FIELD_BY_TRAIT[trait]], TRAIT_LABELS[trait]).map(
    (share) => share + UNRECORDED_LABEL_PLAUSIBILITY,
  );
}

/** Photos whose label is not in `catalog` are left out. */
export function createHeadDataset(
  photos: readonly TrainingPhoto[],
  visibleTraitsByFile: Map<string, VisibleTraits>,
  catalog: readonly CatalogStone[],
): HeadDataset {
  const stonesByLabel = indexStonesByLabel(catalog);
  const resolvedPhotos = photos.flatMap((photo): ResolvedPhoto[] => {
    const stone = stonesByLabel.get(photo.label);
    return stone ? [{ ...photo, stone }] : [];
  });
  const photographedStones = new Set(resolvedPhotos.map(({ stone }) => stone));
  const classes = catalog.filter(
    (stone) => photographedStones.has(stone) || stone.sources.includes('curated'),
  );
  const overallCounts = countPhotos(classes, resolvedPhotos).map((count) => count + 1);

  const examples = groups(resolvedPhotos, ({ source }) => source).flatMap(([, sourcePhotos]) => {
    const classLogPriors = computeClassLogPriors(countPhotos(classes, sourcePhotos), overallCounts);
    return sourcePhotos.map((photo) => {
      const { file, stone, acceptedLabels } = photo;
      const acceptedStones = acceptedLabels.map((label) => stonesByLabel.get(label));
      const visibleTraits = visibleTraitsByFile.get(file) ?? mapTraits(() => []);
      return {
        photo,
        acceptedClasses: Uint8Array.from(classes, (candidate) => Number(acceptedStones.includes(candidate))),
        classLogPriors,
        labelTargets: mapTraits((trait) => encodeRankedValues(visibleTraits[trait], TRAIT_LABELS[trait])),
        labelPlausibilities: mapTraits((trait) =>
          computePlausibilities(stone, trait, visibleTraits[trait].length > 0),
        ),
      };
    });
  });
  return { classes, examples };
}
