import type { ReactNode } from 'react';

import type { QueryState } from '@/lib/store/define-query';

import { QueryFallback } from './QueryFallback';
import { StackPage } from './StackPage';

interface FallbackPageProps {
  title: string;
  query: QueryState<unknown>;
}

/** Replaces a pushed page while `query` has no data. */
export function FallbackPage({ title, query }: FallbackPageProps): ReactNode {
  return (
    <StackPage title={title}>
      <QueryFallback query={query} />
    </StackPage>
  );
}
