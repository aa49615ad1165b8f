/**
 * Call before the app opens. Returns a function that lists each vertical offset at
 * which the section heading `title` has been laid out. More than one is a layout shift.
 */
export async function trackHeadingOffsets(page, title) {
  await page.addInitScript(headingText => {
    window.headingOffsets = new Set();
    new MutationObserver(() => {
      for (const heading of document.querySelectorAll('h2')) {
        if (heading.textContent === headingText && heading.offsetParent) {
          window.headingOffsets.add(heading.getBoundingClientRect().top);
        }
      }
    }).observe(document, {subtree: true, childList: true, attributes: true});
  }, title);
  return () => page.evaluate(() => [...window.headingOffsets]);
}
