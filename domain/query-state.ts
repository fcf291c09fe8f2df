/** The state of any load. It is pending while `data` is undefined and `error` is null. */
export interface QueryState<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch(): unknown;
}
