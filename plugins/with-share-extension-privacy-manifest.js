const { withXcodeProject } = require('expo/config-plugins');

const MANIFEST_NAME = 'PrivacyInfo.xcprivacy';
const EXTENSION_PRODUCT_TYPE = 'com.apple.product-type.app-extension';

function findManifestReference(objects) {
  const entry = Object.entries(objects.PBXFileReference).find(([, file]) =>
    file.path?.includes(MANIFEST_NAME),
  );
  if (!entry) throw new Error(`The Xcode project has no ${MANIFEST_NAME}`);
  return entry[0];
}

function findExtensionResources(objects) {
  const target = Object.values(objects.PBXNativeTarget).find(({ productType }) =>
    productType?.includes(EXTENSION_PRODUCT_TYPE),
  );
  // Expo runs the mods of later plugins first.
  if (!target) throw new Error('No extension target: list this plugin before expo-sharing');
  const phases = target.buildPhases.map(({ value }) => objects.PBXResourcesBuildPhase[value]);
  return phases.find(Boolean).files;
}

/**
 * Copies the app's privacy manifest into the share extension. The extension uses `UserDefaults` and
 * file timestamps, and App Store Connect rejects it without a manifest (ITMS-91053).
 */
module.exports = function withShareExtensionPrivacyManifest(config) {
  return withXcodeProject(config, (modConfig) => {
    const project = modConfig.modResults;
    const { objects } = project.hash.project;
    const fileRef = findManifestReference(objects);
    const resources = findExtensionResources(objects);
    if (!resources.some(({ value }) => objects.PBXBuildFile[value].fileRef === fileRef)) {
      const uuid = project.generateUuid();
      project.addToPbxBuildFileSection({
        uuid,
        fileRef,
        basename: MANIFEST_NAME,
        group: 'Resources',
      });
      resources.push({ value: uuid, comment: `${MANIFEST_NAME} in Resources` });
    }
    return modConfig;
  });
};
