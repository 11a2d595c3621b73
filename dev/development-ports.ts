/** The fakes avoid 8096, where a real Jellyfin or Emby may be listening. */
export const DEVELOPMENT_PORTS = { metro: 8081, preview: 8082, jellyfin: 18096, emby: 18097, renderer: 18098 };
