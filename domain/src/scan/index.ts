export * from './observedTraits.ts';
