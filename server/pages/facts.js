import {html} from './html.js';

const renderFact = ([label, value]) =>
  value &&
  html`<div class="row">
    <dt>${label}</dt>
    <dd>${value}</dd>
  </div>`;

/** `facts` are `[label, value]` pairs. One without a value is left out. */
export const renderFacts = (facts, className) =>
  html`<dl class="${className}">${facts.map(renderFact)}</dl>`;
