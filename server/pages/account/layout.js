import {renderClientLayout} from '../clientLayout.js';
import {html} from '../html.js';

const TAB_PATHS = {Invoices: '', Pay: '/transfer', Statement: '/statement'};

const renderTabs = (linkPath, currentTab) =>
  html`<nav aria-label="Account">
    ${Object.entries(TAB_PATHS).map(
      ([tab, path]) =>
        html`<a
          href="${linkPath}${path}"
          aria-current="${tab === currentTab ? 'page' : 'false'}"
          >${tab}</a
        >`,
    )}
  </nav>`;

/** `tab` is a key of TAB_PATHS. */
export const renderAccountLayout = (
  context,
  view,
  {tab, title = tab, content},
) =>
  renderClientLayout(context, view, {
    title,
    subtitle: `Account of ${view.client.name}`,
    content: [renderTabs(view.linkPath, tab), content],
  });
