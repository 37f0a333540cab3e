export * from './collectionItem.ts';
export * from './sync.ts';
