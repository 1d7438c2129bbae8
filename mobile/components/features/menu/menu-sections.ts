import type { Permission } from '@rumfa/contract/core/roles';
import type { Href } from 'expo-router';

import type { GlyphName } from '@/components/ui/Icon';

interface MenuItem {
  href: Href;
  permission: Permission;
  icon: GlyphName;
  title: string;
  caption: string;
}

export const MENU_SECTIONS: { title: string; items: MenuItem[] }[] = [
  {
    title: 'What you sell',
    items: [
      {
        href: '/products',
        permission: 'catalogue',
        icon: 'fast-food-outline',
        title: 'Products',
        caption: 'Prices, photos and stock',
      },
    ],
  },
];
