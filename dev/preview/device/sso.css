.sign-on {
  border: 0;
  border-radius: 14px;
  font:
    14px system-ui,
    sans-serif;
}
.sign-on::backdrop {
  background: rgb(0 0 0 / 60%);
}
.sign-on form {
  display: grid;
  gap: 8px;
}
.sign-on h2 {
  margin: 4px 0 8px;
  font-size: 17px;
}
.sign-on button {
  min-height: 44px;
  padding: 0 12px;
  border: 1px solid #cbd5e1;
  border-radius: 8px;
  background: none;
  font: inherit;
}
