export * from './findLookalikeTip.ts';
export * from './findQuickestTest.ts';
export * from './stoneProperties.ts';
