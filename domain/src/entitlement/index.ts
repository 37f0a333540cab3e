export * from './entitlement.ts';
export * from './quota.ts';
