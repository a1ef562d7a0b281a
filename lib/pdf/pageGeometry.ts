import type { PageSize } from '@/lib/domain/settings';

/** In PDF points. */
export const PAGE_DIMENSIONS: Record<PageSize, { width: number; height: number }> = {
  A4: { width: 595, height: 842 },
  Letter: { width: 612, height: 792 },
};

export const MARGIN_TOP = 44;

/** Bottom margins in points, tried in order until the footer fits. */
export const BOTTOM_MARGINS = [56, 84, 140, 280];

/** A percentage of the page width, because a CSS pixel is 0.8 pt on iOS and 0.75 pt on Android. */
export const SIDE_MARGIN_PERCENT = 7.5;
