// Packages that ship only as ES modules, which Jest cannot require untransformed.
const ES_MODULES = [
  '@mapbox/(point-geometry|tilebelt|vector-tile)',
  '@maplibre/.+',
  'cheap-ruler',
  'flatbush',
  'flatqueue',
  'kdbush',
  'lineclip',
  'osm-pbf-parser-node',
  'pbf',
  'polylabel',
  'supercluster',
  'tinyqueue',
];

module.exports = {
  testEnvironment: 'node',
  testEnvironmentOptions: { customExportConditions: ['source', 'node'] },
  transform: {
    '\\.m?[jt]s$': [
      '@swc/jest',
      {
        jsc: {
          target: 'es2022',
          parser: { syntax: 'typescript', decorators: true },
          transform: {
            legacyDecorator: true,
            decoratorMetadata: true,
            useDefineForClassFields: false,
          },
        },
      },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULES.join('|')})/)`],
};
