.calendar {
  color-scheme: light;
  color: light-dark(#10375c, #f8fafc);
  font:
    15px Poppins-Regular,
    sans-serif;
}

.calendar.dark {
  color-scheme: dark;
}

.calendar button,
.calendar input {
  height: 44px;
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
}

.calendar button {
  width: 44px;
  border-radius: 22px;
  cursor: pointer;
}

.calendar button:disabled {
  opacity: 0.3;
  cursor: default;
}

.calendar button[aria-pressed='true'] {
  background: light-dark(#10375c, #f2a154);
  color: light-dark(#fff, #10375c);
}

.calendar-month {
  display: flex;
  font-size: 26px;
}

.calendar-month input {
  margin: 0 auto 0 10px;
  font:
    16px Poppins-SemiBold,
    sans-serif;
}

.calendar-days {
  display: grid;
  grid-template: 28px repeat(6, 44px) / repeat(7, minmax(0, 1fr));
  place-items: center;
}

.calendar-days span {
  color: light-dark(#64748b, #94a3b8);
  font-size: 12px;
}
