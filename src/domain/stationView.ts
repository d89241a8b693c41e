import type { Station } from '../networking/generated/server';
import type { StationIdentity } from '../networking/generated/station';
import { findModel } from './models';

/** What a screen knows of a station in either mode. The serial identifies a station throughout the app. */
export type StationView = Pick<
  Station,
  | 'serial'
  | 'name'
  | 'model'
  | 'modelName'
  | 'capacityWh'
  | 'ratedOutputW'
  | 'firmwareVersion'
> & {
  /** The server's record; null for a directly connected station that is not on the profile. */
  profileStation: Station | null;
};

/** Combines the profile's record with the identity read on the access point, whose firmware version is newer. */
export function createStationView(
  profileStation: Station | null,
  identity: StationIdentity | null,
): StationView | null {
  if (profileStation) {
    const firmwareVersion =
      identity?.firmwareVersion ?? profileStation.firmwareVersion;
    return { ...profileStation, firmwareVersion, profileStation };
  }
  const model = identity && findModel(identity.model);
  if (!identity || !model) {
    return null;
  }
  return {
    ...identity,
    name: model.name,
    modelName: model.name,
    ratedOutputW: model.ratedOutputW,
    profileStation: null,
  };
}
