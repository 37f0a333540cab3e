export * from './certainty.ts';
export { encodeDescriptor } from './descriptor.ts';
export { STONE_FIELD_BY_TRAIT } from './labelResemblance.ts';
export * from './manualTraits.ts';
export { matchStones, type StoneMatches, TRAIT_WEIGHTS, type TraitReason } from './matchStones.ts';
export * from './questions.ts';
export * from './rankCandidates.ts';
export { createRankingIndex, type RankingIndex } from './rankingIndex.ts';
export * from './selectNextQuestion.ts';
