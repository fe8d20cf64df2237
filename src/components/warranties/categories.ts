import type { IconName } from '@/components/common/Icon';
import type { Option } from '@/components/overlays/OptionRows';
import { CATEGORIES, type Category } from '@/domain/model';
import { categoryName } from '@/domain/warranty/wording';

export const CATEGORY_ICONS: Record<Category, IconName> = {
  Phone: 'phone-portrait-outline',
  Tablet: 'tablet-portrait-outline',
  Computer: 'laptop-outline',
  Appliance: 'flash-outline',
  Accessory: 'headset-outline',
  CarPart: 'car-sport-outline',
  Tool: 'hammer-outline',
  Furniture: 'bed-outline',
  Other: 'cube-outline',
};

export function categoryOption(value: Category): Option<Category> {
  return { value, label: categoryName(value), icon: CATEGORY_ICONS[value] };
}

export const CATEGORY_OPTIONS = CATEGORIES.map(categoryOption);
