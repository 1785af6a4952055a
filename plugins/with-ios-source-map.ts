import { withXcodeProject, type ConfigPlugin } from 'expo/config-plugins';

interface XcodeProject {
  addBuildProperty: (name: string, value: string, configurationName: string) => void;
}

/** Moves about 1 MB of debug information from the Hermes bytecode to a source map, as Android builds do by default. */
export const withIosSourceMap: ConfigPlugin = (config) =>
  withXcodeProject(config, (modConfig) => {
    const project = modConfig.modResults as XcodeProject;
    project.addBuildProperty('SOURCEMAP_FILE', '"$(DERIVED_FILE_DIR)/main.jsbundle.map"', 'Release');
    return modConfig;
  });
