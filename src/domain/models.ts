export interface StationModel {
  code: string;
  name: string;
  capacityWh: number;
  ratedOutputW: number;
}

/** The allow-list. The app needs its own copy to identify a station with no server. */
const SUPPORTED_MODELS: StationModel[] = [
  { code: 'WK-500', name: 'Trail 500', capacityWh: 500, ratedOutputW: 500 },
  { code: 'WK-1000', name: 'Trail 1000', capacityWh: 1000, ratedOutputW: 1200 },
  { code: 'WK-1500', name: 'Ridge 1500', capacityWh: 1500, ratedOutputW: 2000 },
  { code: 'WK-3000', name: 'Ridge 3000', capacityWh: 3000, ratedOutputW: 3000 },
  { code: 'WK-6000', name: 'Ridge 6000', capacityWh: 6000, ratedOutputW: 3600 },
];

/** Returns null for an unsupported model. */
export function findModel(code: string): StationModel | null {
  return SUPPORTED_MODELS.find(model => model.code === code) ?? null;
}
