export * from './credentials.ts';
export * from './identityProviders.ts';
export * from './session.ts';
