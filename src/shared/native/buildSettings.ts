/** The root component's props, set by MainActivity.kt and SceneDelegate.swift. Unset ones are empty. */
export type BuildSettings = {
  apiHost: string;
  googleWebClientId: string;
  googleIosClientId?: string;
};
