import {isBusinessRefusal} from '@kaambahi/domain/refusals/index';
import {html} from './html.js';

// A `form` is `{values, refusal?}`: what its fields hold, and why it was not accepted.

function renderControl(field, attributes, value) {
  const {type = 'text', inputMode = 'text'} = field;
  return type === 'textarea'
    ? html`<textarea ${attributes} rows="4">${value}</textarea>`
    : html`<input
        ${attributes}
        type="${type}"
        inputmode="${inputMode}"
        value="${value}"
        spellcheck="false" />`;
}

/** `field` is `{name, label, id?, type?, inputMode?, autoComplete?, isOptional?}`. */
export function renderField(field, {values, refusal}) {
  const {name, id = name, label, autoComplete = 'off', isOptional} = field;
  const error = refusal?.fields?.[name];
  const attributes = html`id="${id}" name="${name}"
  autocomplete="${autoComplete}" aria-invalid="${String(Boolean(error))}"
  aria-describedby="${id}-error" ${!isOptional && 'required'}`;

  return html`<div class="field">
    <label for="${id}">
      ${label} ${isOptional && html`<span class="caption">(optional)</span>`}
    </label>
    ${renderControl(field, attributes, values[name])}
    <p id="${id}-error" class="error">${error}</p>
  </div>`;
}

export const renderFields = (fields, form) =>
  fields.map(field => renderField(field, form));

export const renderAlert = message =>
  html`<p class="notice danger" role="alert">${message}</p>`;

/** `outcome` is a sentence that says what did not happen. Returns undefined for a form that was not refused. */
export const renderRefusal = ({refusal}, outcome) =>
  refusal &&
  renderAlert(
    `${outcome} ${refusal.fields ? 'Check the details below.' : refusal.detail}`,
  );

/**
 * Runs `saveValues`, and redirects so that reloading does not post again. A refusal is answered
 * with `showPage(form)`, which keeps what was typed.
 */
export async function submitForm({values, saveValues, redirectPath, showPage}) {
  try {
    await saveValues();
    return {redirectPath};
  } catch (refusal) {
    if (!isBusinessRefusal(refusal)) {
      throw refusal;
    }
    return {...(await showPage({values, refusal})), status: refusal.status};
  }
}
