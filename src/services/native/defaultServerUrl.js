import {Image} from 'react-native';

const DEV_SERVER_PORT = 3000;

/** The server on Metro's host in a debug build, and null in a release build. */
export function getDefaultServerUrl() {
  if (__DEV__) {
    // Metro serves the assets of a debug build, so any asset's URL has its host.
    const {uri} = Image.resolveAssetSource(
      require('../../assets/fonts/Inter-Regular.ttf'),
    );
    const hostname = uri.match(/^https?:\/\/([^/:]+)/)?.[1];
    return hostname ? `http://${hostname}:${DEV_SERVER_PORT}` : null;
  }
  return null;
}
