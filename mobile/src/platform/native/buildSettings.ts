import Constants from 'expo-constants';

/** What `app.config.ts` took from the environment of the build. */
export const buildSettings = Constants.expoConfig?.extra as {
  serverUrl: string;
  crashReports: boolean;
};
