import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';

const PAGE_SIZE = 12;

interface PagedItemsProps<Item> {
  items: readonly Item[];
  /** Extends the first page. */
  minVisibleCount?: number;
  children: (visibleItems: Item[]) => ReactNode;
}

/** Limits a list inside a scroll view to its first page, with a button for the next. */
export function PagedItems<Item>({ items, minVisibleCount = 0, children }: PagedItemsProps<Item>) {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(Math.max(PAGE_SIZE, minVisibleCount));
  const remainingCount = items.length - visibleCount;
  return (
    <>
      {children(items.slice(0, visibleCount))}
      {remainingCount > 0 && (
        <Button
          label={t('actions.showMore', { count: remainingCount })}
          variant="link"
          size="small"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
