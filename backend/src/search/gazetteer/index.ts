// What the import, which writes the place index, and the search, which reads it, must agree on.
export * from './categories';
export * from './locality';
export * from './nationalGrid';
export * from './tables';
export * from './terms';
export * from './words';
