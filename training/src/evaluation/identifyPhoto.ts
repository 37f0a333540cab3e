import { createPhotoAnalyzer, type PhotoAnalyzer } from '@lapidex/backend/analysis/photoAnalyzer';
import { loadCatalogStones } from '@lapidex/catalog';
import {
  type Answer,
  type CatalogStone,
  type Certainty,
  createManualTraits,
  createRankingIndex,
  getCertainty,
  matchStones,
  type ObservedTraits,
  rankCandidates,
  type RankingIndex,
  type StoneMatches,
} from '@lapidex/domain';
import { getStoneLabels, indexStonesByLabel } from '../dataset.ts';
import type { LabelledPhoto } from '../manifest.ts';
import { createRandomSource } from '../random.ts';
import {
  answerTruthfully,
  createNoisyRespondent,
  type Respondent,
  simulateAnswers,
} from './simulateAnswers.ts';

const NOISY_RUN_COUNT = 10;

/** The production analyzer and the catalog as a phone has it. */
export interface Identifier {
  analyzer: PhotoAnalyzer;
  index: RankingIndex;
  stonesByLabel: Map<string, CatalogStone>;
}

/** Candidate ids, best first, and the zero-based rank of the first correct one (-1 when none is). */
export interface Ranking {
  candidateIds: string[];
  correctRank: number;
  certainty: Certainty;
}

export interface Identification {
  photo: LabelledPhoto;
  observed: ObservedTraits;
  fromPhoto: Ranking;
  afterTrueAnswers: Ranking;
  afterNoisyAnswers: Ranking[];
  /** From the four labels alone, as when a user enters them without a photo. */
  fromLabels: Ranking;
  fromLabelsAndAnswers: Ranking;
}

export async function createIdentifier(modelPath: string): Promise<Identifier> {
  const analyzer = await createPhotoAnalyzer(modelPath);
  const stones = loadCatalogStones().map((stone) => ({
    ...stone,
    referenceDescriptors: analyzer.referenceDescriptors[stone.id],
  }));
  return {
    analyzer,
    index: createRankingIndex(stones, analyzer.modelVersion),
    stonesByLabel: indexStonesByLabel(stones),
  };
}

/** Ranks the catalog for `observed`, with and without answers, and checks each ranking against `photo`'s labels. */
export function identifyPhoto(
  { index, stonesByLabel }: Omit<Identifier, 'analyzer'>,
  photo: LabelledPhoto,
  observed: ObservedTraits,
): Identification {
  const labelledStone = photo.acceptedLabels.map((label) => stonesByLabel.get(label)).find(Boolean);
  const noisyRespondent = createNoisyRespondent(createRandomSource(photo.file));

  function isCorrect(stoneId: string): boolean {
    const stone = stonesByLabel.get(stoneId);
    return stone !== undefined && getStoneLabels(stone).some((label) => photo.acceptedLabels.includes(label));
  }

  function createRanking(traits: ObservedTraits, matches: StoneMatches, respondent?: Respondent): Ranking {
    const answers: Answer[] =
      respondent && labelledStone ? simulateAnswers(matches, labelledStone, respondent) : [];
    const candidates = rankCandidates(matches, answers);
    const candidateIds = candidates.map(({ stoneId }) => stoneId);
    return {
      candidateIds,
      correctRank: candidateIds.findIndex(isCorrect),
      certainty: getCertainty(candidates, traits, answers),
    };
  }

  const matches = matchStones(index, observed);
  const labels = createManualTraits(observed);
  const labelMatches = matchStones(index, labels);
  return {
    photo,
    observed,
    fromPhoto: createRanking(observed, matches),
    afterTrueAnswers: createRanking(observed, matches, answerTruthfully),
    afterNoisyAnswers: Array.from({ length: NOISY_RUN_COUNT }, () =>
      createRanking(observed, matches, noisyRespondent),
    ),
    fromLabels: createRanking(labels, labelMatches),
    fromLabelsAndAnswers: createRanking(labels, labelMatches, answerTruthfully),
  };
}
