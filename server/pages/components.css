.card {
  display: grid;
  gap: 12px;
  padding: 16px;
  border: 1px solid var(--hairline);
  border-radius: 14px;
  background: var(--card);
  box-shadow: var(--card-shadow);
  scroll-margin-top: 16px;
}

details .card {
  margin-top: 16px;
}

.prose ul,
.prose ol {
  display: grid;
  gap: 8px;
  padding-left: 22px;
}

.prose ul {
  list-style: disc;
}

.row {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
  column-gap: 16px;
}

.caption {
  color: var(--text-secondary);
  font-size: 0.75rem;
  font-weight: 400;
}

.figure {
  font-size: clamp(1.375rem, 7.5vw, 2rem);
  font-weight: 600;
}

.amount {
  text-align: right;
  white-space: nowrap;
}

.word {
  display: inline-block;
}

.multiline {
  white-space: pre-line;
}

.pill {
  display: inline-block;
  padding: 2px 10px;
  border-radius: 999px;
  font-size: 0.75rem;
  font-weight: 600;
}

.notice {
  display: grid;
  gap: 8px;
  padding: 12px 16px;
  border-radius: 12px;
}

.notice li + li {
  margin-top: 8px;
}

.notice h2 {
  font-size: inherit;
}

.neutral {
  background: var(--neutral-tint);
  color: var(--neutral);
}

.info {
  background: var(--info-tint);
  color: var(--info);
}

.success {
  background: var(--success-tint);
  color: var(--success);
}

.danger {
  background: var(--danger-tint);
  color: var(--danger);
}

.button {
  display: grid;
  place-items: center;
  min-height: 48px;
  padding: 8px 16px;
  border: 1px solid var(--outline);
  border-radius: 10px;
  background: none;
  color: var(--primary);
  font: inherit;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

.button:active {
  opacity: 0.7;
}

.button.main {
  border-color: var(--highlight-outline);
  background: var(--highlight);
  color: var(--on-highlight);
}

.button.primary {
  border: 0;
  background: var(--primary);
  color: var(--on-primary);
}

.field {
  display: grid;
  align-content: start;
  gap: 4px;
}

a.title {
  min-height: 44px;
  text-decoration: none;
}

a.title:hover strong {
  text-decoration: underline;
}

.choice {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 10px 0;
  border-bottom: 1px solid var(--hairline);
  cursor: pointer;
}

.choice .row {
  flex: 1;
  flex-wrap: wrap;
}

.choice .caption {
  flex-basis: 100%;
}

.actions {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  column-gap: 16px;
}

.actions a {
  display: grid;
  place-items: center;
  min-width: 44px;
  min-height: 44px;
  font-weight: 600;
}

.error {
  color: var(--danger);
  font-size: 0.75rem;
}

/* One tap selects the whole value, because the page has no script to copy it. */
.copyable dd {
  font-weight: 600;
  -webkit-user-select: all;
  user-select: all;
}

.ledger {
  display: grid;
  gap: 12px;
}

.ledger li,
.totals {
  padding-top: 12px;
  border-top: 1px solid var(--hairline);
}

.totals > :last-child > * {
  color: var(--text);
  font-size: 1rem;
  font-weight: 600;
}
