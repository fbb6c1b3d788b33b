import type { IconName } from '../../../components/Icon';
import type { Translate } from '../../../i18n/translate';

const presetIcons = {
  drinks: 'wine-outline',
  food: 'restaurant-outline',
  supplies: 'basket-outline',
  repairs: 'construct-outline',
  rent: 'home-outline',
  utilities: 'flash-outline',
  other: 'receipt-outline',
} satisfies Record<string, IconName>;

type PresetCategory = keyof typeof presetIcons;

export const PRESET_CATEGORIES: string[] = Object.keys(presetIcons);

function isPreset(category: string): category is PresetCategory {
  return PRESET_CATEGORIES.includes(category);
}

/** The API accepts any text as a category; one that is not a preset is shown as it is. */
export function getCategoryLabel(category: string, t: Translate) {
  return isPreset(category) ? t(`finance.category.${category}`) : category;
}

export function getCategoryIcon(category: string): IconName {
  return presetIcons[isPreset(category) ? category : 'other'];
}
