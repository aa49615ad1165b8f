import {html} from './html.js';
import {renderLayout} from './layout.js';

const NOT_FOUND_TEXTS = {
  title: 'Link not found',
  message:
    'Part of the address may be missing, or the link may have been replaced. Open the link straight from the message that you received, or ask the sender to share it again.',
};

const FAILURE_TEXTS = {
  title: 'Something went wrong',
  message:
    'Reload this page in a moment. If you were sending a form, sending it again will not count it twice.',
};

const BUSY_TEXTS = {
  title: 'The PDF is not ready',
  message: 'The server is busy. Reload this page in a minute.',
};

const buildLimitTexts = ({minutes}) => ({
  title: 'This link was opened too often',
  message: `The link still works. Open it again in ${minutes} min.`,
});

const renderErrorPage = (context, {title, message}) =>
  renderLayout(context, {
    title,
    header: html`<h1>${title}</h1>`,
    content: html`<p class="card">${message}</p>`,
  });

/** Wraps a page's handler, so that a visitor gets a page instead of problem JSON. */
export const withErrorPages = handlePage => async (context, input) => {
  try {
    return await handlePage(context, input);
  } catch (error) {
    if (['not_found', 'invalid_cursor'].includes(error.code)) {
      return {status: 404, markup: renderErrorPage(context, NOT_FOUND_TEXTS)};
    }
    if (error.code === 'too_many_attempts') {
      return {
        status: 429,
        headers: {'Retry-After': String(error.params.minutes * 60)},
        markup: renderErrorPage(context, buildLimitTexts(error.params)),
      };
    }
    // The stack only: `input` and pg's details can hold the token.
    const {stack} = error.cause ?? error;
    context.logger.error({stack}, `${handlePage.name} failed`);
    return {
      status: error.status ?? 500,
      markup: renderErrorPage(
        context,
        error.code === 'server_busy' ? BUSY_TEXTS : FAILURE_TEXTS,
      ),
    };
  }
};
