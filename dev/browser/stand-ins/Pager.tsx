import type { ReactNode } from 'react';

import type { PagerProps } from '@/lib/ports/views';

/** Shows the current page. It has no swipe gesture. */
export function Pager({ pageIndex, children }: PagerProps): ReactNode {
  return children[pageIndex];
}
