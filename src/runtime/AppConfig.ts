export interface AppConfig {
  /** Base URL of the Wattkeep server, without a trailing slash. */
  serverUrl: string;
  /** Base URL of a station on its own access point, without a trailing slash. */
  stationUrl: string;
}
