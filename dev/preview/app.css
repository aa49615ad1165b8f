@import './fonts.css';

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
}

/* Phones draw scroll indicators over the content, taking no width. */
* {
  scrollbar-width: none;
}

#splash {
  position: fixed;
  inset: 0;
  background: #10375c url('../../assets/icon.svg') center / 96px no-repeat;
}
