const MAX_DUPLICATE_COUNT = 20;

export const listDuplicateClients = async ({store, orgId}, {name, gstin}) => ({
  items: await store.clientDuplicates.list(orgId, {
    name,
    gstin,
    limit: MAX_DUPLICATE_COUNT,
  }),
  next: null,
});
