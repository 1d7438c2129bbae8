import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { type ColorName, COLORS } from '@/constants/theme';

export const MAX_FONT_SCALE = 1.6;

const TEXT_VARIANTS = {
  display: { classes: 'font-900 text-[48px] leading-[56px] tracking-[-1.5px]', color: 'ink' },
  tabTitle: { classes: 'font-900 text-[30px] leading-[36px] tracking-[-0.8px]', color: 'ink' },
  stepTitle: { classes: 'font-700 text-[28px] leading-[34px] tracking-[-0.6px]', color: 'ink' },
  amount: { classes: 'font-900 text-[30px] leading-[38px] tracking-[-0.8px]', color: 'ink' },
  section: { classes: 'font-900 text-[20px] leading-[26px] tracking-[-0.3px]', color: 'ink' },
  title: { classes: 'font-700 text-[19px] leading-[25px] tracking-[-0.3px]', color: 'ink' },
  heading: { classes: 'font-900 text-[16px] leading-[22px]', color: 'ink' },
  lead: { classes: 'font-400 text-[16px] leading-[23px]', color: 'ink-body' },
  strong: { classes: 'font-700 text-[14px] leading-[20px]', color: 'ink' },
  body: { classes: 'font-400 text-[14px] leading-[20px]', color: 'ink-body' },
  label: { classes: 'font-600 text-[13px] leading-[18px]', color: 'ink-quiet' },
  caption: { classes: 'font-400 text-[13px] leading-[18px]', color: 'ink-quiet' },
  chip: { classes: 'font-700 text-[13px] leading-[18px]', color: 'ink' },
  badge: { classes: 'font-700 text-[12px] leading-[16px]', color: 'ink' },
  detail: { classes: 'font-400 text-[12px] leading-[16px]', color: 'ink-body' },
  tabLabel: { classes: 'font-600 text-[11px] leading-[14px]', color: 'ink-quiet' },
} satisfies Record<string, { classes: string; color: ColorName }>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Gives all digits one width, for a value that changes in place. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  color,
  isTabular,
  className,
  style,
  ...props
}: TextProps): ReactNode {
  const { classes, color: defaultColor } = TEXT_VARIANTS[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={clsx(classes, className)}
      // Flattened, because NativeWind appends to an array style, which React Compiler memoises.
      style={StyleSheet.flatten([
        { color: COLORS[color ?? defaultColor] },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ])}
      {...props}
    />
  );
}
