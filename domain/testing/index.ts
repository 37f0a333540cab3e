export * from './buildStone.ts';
