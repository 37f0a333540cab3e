export * from './entitlement.ts';
export * from './quota.ts';
export * from './sectionLocks.ts';
