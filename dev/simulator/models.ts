import type { ModelCode } from './types';

export const CAPACITY_WH: Record<ModelCode, number> = {
  'WK-200': 200,
  'WK-500': 500,
  'WK-1000': 1000,
  'WK-1500': 1500,
  'WK-3000': 3000,
  'WK-6000': 6000,
};

/** The server refuses to provision this model, so it has only its access point. */
export const UNSUPPORTED_MODEL: ModelCode = 'WK-200';
