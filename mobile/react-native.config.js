const hasFirebaseFiles = process.env.GOOGLE_SERVICES_JSON || process.env.GOOGLE_SERVICES_PLIST;
const unlinked = { platforms: { android: null, ios: null } };

// Firebase's native code cannot start without its service files.
module.exports = {
  dependencies: hasFirebaseFiles
    ? {}
    : { '@react-native-firebase/app': unlinked, '@react-native-firebase/crashlytics': unlinked },
};
