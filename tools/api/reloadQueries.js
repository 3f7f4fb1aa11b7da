/** Refetches after a write. Invalidation alone would reuse a first load that is still in flight. */
export const reloadQueries = async (queryClient, queryKey) => {
  await queryClient.cancelQueries({queryKey});
  await queryClient.invalidateQueries({queryKey});
};
