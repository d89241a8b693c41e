export const chargingProfile = {} as const;
