import type { ModelCode } from '../../types/scooter';

/** Product names, which are the same in every language. */
export const MODEL_NAMES: Record<ModelCode, string> = {
  standard: 'Standard',
  premiumA: 'Premium A',
  premiumAPlus: 'Premium A+',
  premiumB: 'Premium B',
};

export function isPremium(modelCode: ModelCode): boolean {
  return modelCode !== 'standard';
}
