export const stationList = {} as const;
