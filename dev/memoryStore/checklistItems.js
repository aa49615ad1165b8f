export function createChecklistItemStores(getTable) {
  const items = getTable('checklistItems');

  return {
    checklistItems: {
      find: (orgId, id) => items.find({orgId, id}),
      insertMany: newItems => newItems.forEach(items.insert),
      update: item => items.update({id: item.id}, item),
      remove: (orgId, id) => items.remove({orgId, id}),
    },
  };
}
