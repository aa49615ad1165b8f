h1,
h2,
h3,
p {
  margin: 0;
  overflow-wrap: anywhere;
}

h1 {
  font: 24px/1.3 Poppins-Bold;
}

h2 {
  font: 17px/1.5 Poppins-SemiBold;
}

h3 {
  font: 14px/1.5 Poppins-Medium;
}

p {
  color: var(--secondary-text);
  font-size: 13px;
}

a {
  color: var(--primary);
}

section {
  padding: 18px 20px;
  border-radius: 14px;
  background: var(--card);
  box-shadow: 0 2px 10px #0f172a0d;
}

section iframe {
  width: 100%;
  height: 360px;
  margin-top: 8px;
  border: 0;
  background: #fff;
}

.row {
  margin-top: 14px;
  padding-top: 14px;
  border-top: 1px solid var(--border);
}

.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  margin-top: 8px;
}

.chip {
  position: relative;
  width: fit-content;
  padding: 5px 10px;
  border: 1px solid var(--border);
  border-radius: 8px;
  background: var(--background);
  color: var(--text);
  font: 13px/1.5 Poppins-Regular;
  text-decoration: none;
  cursor: pointer;
}

.chip:hover {
  border-color: var(--primary);
}

.tooltip {
  position: absolute;
  right: 0;
  bottom: calc(100% + 4px);
  padding: 2px 8px;
  border-radius: 6px;
  background: var(--text);
  color: var(--card);
}

summary {
  list-style: none;
  cursor: pointer;
}

pre {
  margin: 8px 0;
  font: inherit;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}

label {
  display: flex;
  justify-content: space-between;
  align-items: center;
  min-height: 44px;
  cursor: pointer;
}

[role='switch'] {
  appearance: none;
  width: 44px;
  height: 26px;
  border-radius: 13px;
  background: radial-gradient(circle, #fff 9.5px, transparent 10.5px) left /
    26px no-repeat #8492a6;
  cursor: pointer;
  transition: background 0.15s;
}

[role='switch']:checked {
  background-color: var(--primary);
  background-position: right;
}
