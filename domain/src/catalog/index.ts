export * from './catalogStone.ts';
export * from './hardness.ts';
export * from './slug.ts';
export * from './vocabulary.ts';
export * from './vocabularyFields.ts';
export * from './weeklyStone.ts';
export * from './hazards.ts';
