import type { ReactNode } from 'react';

import type { Tone } from '@/constants/theme';

import { type GlyphName, Icon } from './Icon';
import { IconDisc } from './IconDisc';
import { Row } from './Row';

interface LinkRowProps {
  icon: GlyphName;
  tone?: Tone;
  title: string;
  caption?: string;
  onPress(): void;
}

export function LinkRow({ icon, tone, ...rowProps }: LinkRowProps): ReactNode {
  return (
    <Row
      {...rowProps}
      leading={<IconDisc icon={icon} tone={tone} />}
      trailing={<Icon name="chevron-forward" size={18} />}
    />
  );
}
