import type { PageSize } from '@/lib/domain/settings';

export type Size = { width: number; height: number };

/** In PDF points, as are the margins. */
export const PAGE_DIMENSIONS: Record<PageSize, Size> = {
  A4: { width: 595, height: 842 },
  Letter: { width: 612, height: 792 },
};

export const MARGIN_TOP = 44;

/** Tried in order until the footer fits. */
export const BOTTOM_MARGINS = [58, 94, 140, 210, 320, 480];

/** A percentage of the page width, because a CSS pixel is 0.8 pt on iOS and 0.75 pt on Android. */
export const SIDE_MARGIN_PERCENT = 7.5;

/** The area inside all four margins. */
export function getContentSize(page: Size, marginBottom: number): Size {
  return {
    width: page.width * (1 - (2 * SIDE_MARGIN_PERCENT) / 100),
    height: page.height - MARGIN_TOP - marginBottom,
  };
}
