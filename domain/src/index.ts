export * from './catalog/index.ts';
export * from './scan/index.ts';
export * from './http/index.ts';
export * from './account/index.ts';
export * from './collection/index.ts';
export * from './entitlement/index.ts';
export * from './ranking/index.ts';
export * from './search/index.ts';
