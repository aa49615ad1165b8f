.wide {
  --gutter: max(16px, 50vw - 300px);
}

.columns,
.columns > div {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 16px;
}

.fields {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(190px, 1fr));
  gap: 12px 16px;
}

.buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
}

.buttons .button {
  flex: auto;
}

nav {
  display: flex;
  border-bottom: 1px solid var(--hairline);
}

nav a {
  flex: auto;
  padding: 12px;
  border-bottom: 3px solid transparent;
  color: var(--text-secondary);
  font-weight: 600;
  text-align: center;
  text-decoration: none;
}

nav a[aria-current='page'] {
  border-color: var(--primary);
  color: var(--text);
}

.split {
  display: grid;
  gap: 12px 48px;
}

.split > :not(:has(*)) {
  display: none;
}

/* A list whose rows take two lines on a phone, and one on a laptop. */
.entries li {
  display: grid;
  grid-template: 'title amount' 'status actions' / minmax(0, 1fr) auto;
  column-gap: 12px;
  padding: 12px 0;
  border-top: 1px solid var(--hairline);
}

.entries li:last-child {
  padding-bottom: 0;
}

.entries .title {
  grid-area: title;
}

.entries .status {
  grid-area: status;
  align-self: center;
}

.entries .amount {
  grid-area: amount;
}

.entries .actions {
  grid-area: actions;
  justify-content: end;
  column-gap: 4px;
  /* The touch targets overhang, so that their text lines up with the amount. */
  margin: -4px -8px -4px 0;
}

@media (min-width: 860px) {
  .wide {
    --gutter: max(32px, 50vw - 500px);
  }

  .wide header {
    padding-block: 28px;
    border-radius: 0;
  }

  .wide h1 {
    font-size: 1.375rem;
  }

  .wide main {
    padding-top: 24px;
  }

  .wide .card {
    padding: 24px;
  }

  .wider-start {
    grid-template-columns: minmax(0, 3fr) minmax(0, 2fr);
  }

  .wider-end {
    grid-template-columns: minmax(0, 2fr) minmax(0, 3fr);
  }

  nav a {
    flex: none;
    padding-inline: 24px;
  }

  .split {
    grid-template-columns: minmax(0, 2fr) minmax(0, 1fr);
    align-items: center;
  }

  .entries li {
    grid-template: 'title status amount actions' / 4fr 2fr 2fr auto;
    align-items: center;
  }

  .entries .actions {
    width: 120px;
  }
}

@media print {
  nav,
  form,
  .button,
  .entries .actions {
    display: none;
  }
}
