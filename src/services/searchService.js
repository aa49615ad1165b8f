export const createSearchService = http => ({
  list: query => http.get('/search', query),
});
