export * from './labelText';
export * from './tileSchema';
