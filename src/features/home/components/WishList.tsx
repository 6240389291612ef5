import { memo, type ReactElement, useMemo } from 'react';

import { ReorderableList } from '@/components/reorder/ReorderableList';
import type { Wish } from '@/domain/model';
import type { WishQuery } from '@/domain/wishes/deriveWishList';
import { moveWish } from '@/domain/wishes/wishChanges';
import { useCommit } from '@/features/startup/hooks/useCommit';
import { useServices } from '@/features/startup/hooks/useRuntime';

import { EmptyHome } from './EmptyHome';
import { HiddenMatchesBanner } from './HiddenMatchesBanner';
import { type HomeItem, HomeRow } from './HomeRow';
import { WishListHeader } from './WishListHeader';
import { useWishList } from '../hooks/useWishList';

/** wishes has its pinned wishes first. Without any, the list needs no headings. */
function insertHeadings(wishes: readonly Wish[]): readonly HomeItem[] {
  if (!wishes[0]?.pinned) return wishes;
  const items: HomeItem[] = [{ id: 'heading:pinned', heading: 'pinned' }, ...wishes];
  const firstUnpinnedIndex = wishes.findIndex((wish) => !wish.pinned);
  if (firstUnpinnedIndex >= 0)
    items.splice(firstUnpinnedIndex + 1, 0, { id: 'heading:others', heading: 'others' });
  return items;
}

function renderItem({ item }: { item: HomeItem }): ReactElement {
  return <HomeRow item={item} />;
}

function getItemType(item: HomeItem): string {
  if ('heading' in item) return 'heading';
  return item.images.length > 0 ? 'photoCard' : 'jarCard';
}

function getGroup(item: HomeItem): string | null {
  if ('heading' in item) return null;
  return item.pinned ? 'pinned' : 'others';
}

export const WishList = memo(function WishList({ query }: { query: WishQuery }): ReactElement {
  const { haptics } = useServices();
  const commitChange = useCommit();
  const { wishes, hiddenMatchCount } = useWishList(query);
  const items = useMemo(() => insertHeadings(wishes), [wishes]);
  const hasResults = wishes.length > 0;

  return (
    <ReorderableList
      items={items}
      renderItem={renderItem}
      getItemType={getItemType}
      getGroup={getGroup}
      isReorderEnabled={query.sortOrder === 'manual' && hasResults}
      onMove={(move) => commitChange((data) => moveWish(data, move))}
      onDragEvent={haptics.playHaptic}
      ListHeaderComponent={<WishListHeader hasResults={hasResults} />}
      ListEmptyComponent={<EmptyHome hiddenMatchCount={hiddenMatchCount} />}
      ListFooterComponent={
        hasResults && hiddenMatchCount > 0 ? <HiddenMatchesBanner count={hiddenMatchCount} /> : null
      }
    />
  );
});
