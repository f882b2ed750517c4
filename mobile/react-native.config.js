module.exports = {
  dependencies: {
    // ML Kit's iOS pods report usage to Google and have no switch. iOS uses the VisionText module.
    '@react-native-ml-kit/text-recognition': { platforms: { ios: null } },
  },
};
