import type { PropertyType, SpaceKind } from '@doorsill/domain';

import type { IconName } from '../common/Icon';

export const PROPERTY_TYPE_ICONS: Record<PropertyType, IconName> = {
  studio: 'bed-outline',
  apartment: 'business-outline',
  house: 'home-outline',
  other: 'key-outline',
};

export const SPACE_KIND_ICONS: Record<SpaceKind, IconName> = {
  bedroom: 'bed-outline',
  bathroom: 'water-outline',
  kitchen: 'restaurant-outline',
  livingRoom: 'tv-outline',
  mediaRoom: 'film-outline',
  garage: 'car-outline',
  other: 'cube-outline',
};
