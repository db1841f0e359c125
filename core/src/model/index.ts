export * from './api';
export * from './device';
export * from './judgement';
export * from './road';
export * from './route';
export * from './vehicle';
