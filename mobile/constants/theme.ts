// JSON, because the Tailwind and Expo configs read the same values without a TypeScript loader.
import colors from '@rumfa/contract/core/colors.json';

export type ColorName = keyof typeof colors;

/** For props that take a colour value. Core components use the Tailwind class of the same name. */
export const COLORS = colors as Record<ColorName, `#${string}`>;

/** For third-party components that take a style. */
export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  black: 'Inter_900Black',
} as const;

/** Reanimated skips springs when the system's reduced-motion setting is on. */
export const SPRING = { damping: 20, stiffness: 220, mass: 0.6 } as const;

export type Tone = 'neutral' | 'brand' | 'good' | 'caution' | 'bad';

export const TONE_COLORS = {
  neutral: { backgroundClass: 'bg-canvas', foreground: 'ink-body' },
  brand: { backgroundClass: 'bg-brand-soft', foreground: 'ink' },
  good: { backgroundClass: 'bg-good-soft', foreground: 'good' },
  caution: { backgroundClass: 'bg-caution-soft', foreground: 'caution' },
  bad: { backgroundClass: 'bg-bad-soft', foreground: 'bad' },
} as const satisfies Record<Tone, { backgroundClass: string; foreground: ColorName }>;
