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
      {
        href: '/services',
        permission: 'catalogue',
        icon: 'sparkles-outline',
        title: 'Services',
        caption: 'Appointments, tables and rooms',
      },
    ],
  },
  {
    title: 'Money',
    items: [
      {
        href: '/wallet',
        permission: 'wallet',
        icon: 'wallet-outline',
        title: 'Wallet',
        caption: 'Balance, payouts and statements',
      },
      {
        href: '/revenue',
        permission: 'revenue',
        icon: 'bar-chart-outline',
        title: 'Revenue',
        caption: 'By day, week and month',
      },
      {
        href: '/collections/new',
        permission: 'collect',
        icon: 'cash-outline',
        title: 'Collect a payment',
        caption: 'Charge a customer at the counter',
      },
      {
        href: '/collections',
        permission: 'collect',
        icon: 'checkmark-circle-outline',
        title: 'Payments',
        caption: 'See who paid by QR code or link',
      },
      {
        href: '/qr-code',
        permission: 'collect',
        icon: 'qr-code-outline',
        title: 'QR code',
        caption: 'Customers scan it to see you and pay',
      },
      {
        href: '/refunds',
        permission: 'refund',
        icon: 'arrow-undo-outline',
        title: 'Refunds',
        caption: 'Money going back to customers',
      },
    ],
  },
  {
    title: 'Customers',
    items: [
      {
        href: '/reviews',
        permission: 'reviews',
        icon: 'star-outline',
        title: 'Reviews',
        caption: 'Read and reply',
      },
      {
        href: '/reels',
        permission: 'reels',
        icon: 'videocam-outline',
        title: 'Reels',
        caption: 'Short videos on Explore',
      },
      {
        href: '/ads',
        permission: 'ads',
        icon: 'megaphone-outline',
        title: 'Ads',
        caption: 'Reach more people nearby',
      },
    ],
  },
  {
    title: 'Your business',
    items: [
      {
        href: '/profile',
        permission: 'profile',
        icon: 'storefront-outline',
        title: 'Profile',
        caption: 'Photos, hours, address and checklist',
      },
      {
        href: '/branches',
        permission: 'branches',
        icon: 'business-outline',
        title: 'Branches',
        caption: 'Add, edit and archive',
      },
      {
        href: '/staff',
        permission: 'staff',
        icon: 'people-outline',
        title: 'Staff',
        caption: 'Invite people and set their roles',
      },
    ],
  },
];
