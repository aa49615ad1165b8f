@font-face {
  font-family: Poppins;
  font-weight: 400;
  font-display: swap;
  src: url('regular.ttf');
}

@font-face {
  font-family: Poppins;
  font-weight: 600;
  font-display: swap;
  src: url('semibold.ttf');
}

/* The app's palette, from src/theme/palettes.js. */
:root {
  color-scheme: light dark;
  --navy: #10375c;
  --amber: #f2a154;
  /* brandStyles.js overrides these for a firm that has a colour. */
  --brand: var(--navy);
  --on-brand: #ffffff;
  --highlight: var(--amber);
  --on-highlight: var(--navy);
  --highlight-outline: var(--amber);
  --text-on-light: var(--navy);
  --primary: var(--navy);
  --on-primary: #ffffff;
  --background: #f7f9fc;
  --card-shadow: 0 2px 8px rgb(16 55 92 / 5%);
  --card: #ffffff;
  --text: var(--text-on-light);
  --text-secondary: #64748b;
  --hairline: #e5e7eb;
  --outline: #8795a9;
  --neutral: #475569;
  --neutral-tint: #eef2f7;
  --info: #1d4ed8;
  --info-tint: #e4eefd;
  --success: #166534;
  --success-tint: #dff5e6;
  --danger: #b91c1c;
  --danger-tint: #fde7e7;
  --gutter: max(16px, 50vw - 240px);
}

@media (prefers-color-scheme: dark) {
  :root {
    --primary: var(--amber);
    --on-primary: var(--navy);
    --background: #0f172a;
    --card: #1e293b;
    --text: #f8fafc;
    --text-secondary: #94a3b8;
    --hairline: #334155;
    --outline: #66768d;
    --neutral: #cbd5e1;
    --neutral-tint: #334155;
    --info: #93c5fd;
    --info-tint: #1e3a5f;
    --success: #86efac;
    --success-tint: #17402f;
    --danger: #fca5a5;
    --danger-tint: #4c2229;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--background);
  color: var(--text);
  font:
    0.875rem/1.55 Poppins,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

header {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 20px var(--gutter);
  border-radius: 0 0 18px 18px;
  background: var(--brand);
  color: var(--on-brand);
}

header img {
  max-width: 96px;
  height: 48px;
  padding: 4px;
  border-radius: 10px;
  background: #ffffff;
  object-fit: contain;
}

main {
  display: grid;
  gap: 16px;
  padding: 16px var(--gutter);
}

footer {
  padding: 16px var(--gutter) 24px;
  text-align: center;
}

h1 {
  font-size: 1.125rem;
  line-height: 1.35;
}

h2 {
  font-size: 1.0625rem;
}

h1,
h2,
strong,
label,
legend {
  font-weight: 600;
}

ul {
  padding: 0;
  list-style: none;
}

dl {
  display: grid;
  gap: 8px;
}

dt {
  flex: none;
  color: var(--text-secondary);
}

dl > div {
  flex-wrap: wrap;
}

dd {
  margin-left: auto;
  text-align: right;
}

figure,
address {
  display: grid;
  justify-items: center;
  font-style: normal;
  text-align: center;
}

figure img {
  width: 184px;
  height: 184px;
  margin-bottom: 8px;
  border: 1px solid var(--hairline);
  border-radius: 12px;
}

a {
  color: var(--primary);
}

summary {
  padding: 12px;
  color: var(--primary);
  font-weight: 600;
  cursor: pointer;
}

fieldset,
legend {
  min-width: 0;
  padding: 0;
  border: 0;
}

input:not([type='checkbox']),
textarea {
  width: 100%;
  min-height: 48px;
  padding: 0 12px;
  border: 1px solid var(--outline);
  border-radius: 10px;
  appearance: none;
  background: var(--card);
  color: inherit;
  font: inherit;
  /* Below 16px, iOS zooms the page when the field gains focus. */
  font-size: 1rem;
}

textarea {
  padding: 12px;
  resize: vertical;
}

input[type='checkbox'] {
  flex: none;
  width: 24px;
  height: 24px;
  accent-color: var(--primary);
}

input[aria-invalid='true'],
textarea[aria-invalid='true'] {
  border-color: var(--danger);
}

:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}
