import {CANNED_IDENTITIES, createCannedToken} from '../../cannedSignOn.js';
import './sso.css';

const createElement = (tagName, properties) =>
  Object.assign(document.createElement(tagName), properties);

/** Stands in for the provider's sign-in page. */
function authorize() {
  const form = createElement('form', {method: 'dialog'});
  form.append(
    createElement('h2', {textContent: 'Choose a company account'}),
    ...CANNED_IDENTITIES.map(({label, subject}) =>
      createElement('button', {textContent: label, value: subject}),
    ),
    createElement('button', {textContent: 'Cancel', value: ''}),
  );
  const dialog = createElement('dialog', {className: 'sign-on'});
  dialog.append(form);
  document.body.append(dialog);
  dialog.showModal();

  return new Promise(resolve => {
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve(
        dialog.returnValue ? createCannedToken(dialog.returnValue) : null,
      );
    });
  });
}

export const sso = {authorize};
