import { useBottomInset } from '@/hooks/useBottomInset';

export const TAB_BAR_HEIGHT = 68;

/** Returns the bottom padding that lets a tab's content scroll clear of the floating tab bar. */
export function useTabBarClearance(): number {
  return useBottomInset() + TAB_BAR_HEIGHT + 16;
}
