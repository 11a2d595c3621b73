const { withInfoPlist } = require('expo/config-plugins');
const withAppDelegateSource = require('./with-app-delegate-source');

const CAR_SCENE = {
  UISceneClassName: 'CPTemplateApplicationScene',
  UISceneConfigurationName: 'CarPlay',
  UISceneDelegateClassName: 'CarSceneDelegate',
};

// Expo starts JavaScript only when a phone window connects. EventChannel.swift posts this notification when the car
// or a Bluetooth button needs it sooner. In a debug build the development launcher chooses the bundle instead.
// RCTDevMenuConfiguration.default() returns nil in a release build, and Swift would trap on unwrapping it.
const HEADLESS_START_SOURCE = `#if !DEBUG
    _ = NotificationCenter.default.addObserver(
      forName: Notification.Name("AudioEngineNeedsJavaScript"), object: nil, queue: .main
    ) { _ in
      factory.rootViewFactory.initializeReactHost(
        launchOptions: nil,
        bundleConfiguration: factory.bundleConfiguration,
        devMenuConfiguration: RCTDevMenuConfiguration()
      )
    }
#endif`;

/** @type {import('expo/config-plugins').ConfigPlugin} */
function withCarScene(config) {
  return withInfoPlist(config, (modConfig) => {
    const sceneManifest = modConfig.modResults.UIApplicationSceneManifest;
    sceneManifest.UIApplicationSupportsMultipleScenes = true;
    sceneManifest.UISceneConfigurations.CPTemplateApplicationSceneSessionRoleApplication = [CAR_SCENE];
    return modConfig;
  });
}

/**
 * Adds the CarPlay scene, and lets it start JavaScript while the phone shows no window.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withCarPlay(config) {
  return withAppDelegateSource(withCarScene(config), { tag: 'with-carplay', source: HEADLESS_START_SOURCE });
};
