/** The calls that every REST resource has. */
export const createResourceService = (http, path) => ({
  list: query => http.get(path, query),
  get: id => http.get(`${path}/${id}`),
  create: (fields, config) => http.post(path, fields, config),
  update: (id, changes, config) => http.patch(`${path}/${id}`, changes, config),
  remove: (id, config) => http.delete(`${path}/${id}`, config),
});
