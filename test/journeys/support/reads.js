/** Returns the `{path, query}` of each read in a Playwright `request`. Only a batch has any. */
export const listReads = request =>
  request.url().endsWith('/api/batch') ? request.postDataJSON().reads : [];

export const hasRead = (request, path) =>
  listReads(request).some(read => read.path === path);

/** Fails every batch that reads `path`. */
export const abortReads = (page, path) =>
  page.route('**/api/batch', route =>
    hasRead(route.request(), path) ? route.abort() : route.fallback(),
  );
