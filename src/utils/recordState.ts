/** Without `record`, `isMissing` or `errorMessage`, the record is loading. */
export interface RecordState<Item> {
  record: Item | undefined;
  /** The record was deleted, or the user may not see it. */
  isMissing: boolean;
  errorMessage: string | null;
  retry(): void;
}
