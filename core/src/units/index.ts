export * from './exact';
export * from './parse';
export * from './sizes';
export * from './travel';
