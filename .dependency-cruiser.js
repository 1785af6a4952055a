const DEVICE_LIBRARIES =
  'node_modules/(expo-(calendar|clipboard|crypto|file-system|haptics|image-manipulator|localization|notifications|sharing|speech-recognition|sqlite)|@react-native-ml-kit|react-native-image-crop-picker)/';
const UNIT_TEST = '\\.test\\.tsx?$';

/** The directories of src/ that each layer may import, besides itself. */
const LAYER_DEPENDENCIES = {
  domain: [],
  extraction: ['domain'],
  ports: ['domain'],
  i18n: ['domain', 'ports'],
  storage: ['domain', 'ports'],
  adapters: ['domain', 'ports', 'i18n'],
  services: ['domain', 'ports', 'i18n', 'extraction', 'storage'],
  ui: ['domain', 'ports', 'i18n', 'services'],
  screens: ['domain', 'ports', 'i18n', 'services', 'ui'],
};

const rules = [
  ...Object.entries(LAYER_DEPENDENCIES).map(([layer, dependencies]) => ({
    name: `layer-${layer}`,
    from: { path: `^src/${layer}/`, pathNot: UNIT_TEST },
    to: { path: '^src/', pathNot: `^src/(${[layer, ...dependencies].join('|')})/` },
  })),
  {
    name: 'no-development-code-in-app',
    from: { path: '^(src/|index\\.ts)', pathNot: UNIT_TEST },
    to: { path: '^(dev|test|e2e|bench|scripts)/' },
  },
  {
    name: 'no-development-dependency-in-app',
    from: { path: '^(src/|index\\.ts)', pathNot: UNIT_TEST },
    to: { dependencyTypes: ['npm-dev', 'npm-no-pkg', 'core'], pathNot: 'node_modules/@types/' },
  },
  {
    name: 'device-libraries-only-in-adapters',
    from: { path: '^(src|dev)/', pathNot: '^src/adapters/' },
    to: { path: DEVICE_LIBRARIES },
  },
  {
    name: 'no-react-in-logic',
    from: { path: '^src/(domain|extraction|ports|storage|services)/' },
    to: { path: 'node_modules/(react|react-native|expo)/' },
  },
  {
    name: 'no-platform-extension',
    from: { path: '^(src|dev)/.*\\.(web|ios|android|native)\\.tsx?$' },
    to: {},
  },
  { name: 'no-circular-import', from: {}, to: { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } } },
];

module.exports = {
  forbidden: rules.map((rule) => ({ ...rule, severity: 'error' })),
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^dev/(public|dist|\\.expo)/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'require', 'default'] },
  },
};
