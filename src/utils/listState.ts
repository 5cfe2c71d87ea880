/** What a list screen needs to render rows and every state around them. */
export interface ListState<Item> {
  items: readonly Item[];
  /** True only while there are no rows to show yet. */
  isLoading: boolean;
  errorMessage: string | null;
  isOffline: boolean;
  /** True while the server has a further page. */
  hasMore: boolean;
  isLoadingMore: boolean;
  loadMore(): void;
  refresh(): Promise<void>;
}
