export * from './catalogStone.ts';
export * from './slug.ts';
export * from './vocabulary.ts';
export * from './weeklyStone.ts';
