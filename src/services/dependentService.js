export const createDependentService = http => ({
  list: (resource, id) => http.get(`/${resource}/${id}/dependents`),
});
