export const waitUntilStored = (page, resourceName, {id}) =>
  page.waitForFunction(
    ([key, text]) => localStorage.getItem(key)?.includes(text),
    [`persist:${resourceName}`, id],
  );
