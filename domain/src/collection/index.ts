export * from './collectionItem.ts';
export * from './sync.ts';
export * from './cost.ts';
export * from './itemListing.ts';
