@import '../fonts.css';

:root {
  color-scheme: light dark;
  --background: light-dark(#f1f5f9, #0b1120);
  --card: light-dark(#fff, #1e293b);
  --text: light-dark(#10375c, #f8fafc);
  --secondary-text: light-dark(#55657b, #94a3b8);
  --border: light-dark(#e5e7eb, #334155);
  --primary: light-dark(#10375c, #f2a154);
}

body {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  align-items: flex-start;
  gap: 24px 48px;
  margin: 0;
  padding: 16px 32px;
  background: var(--background);
  color: var(--text);
  font:
    14px/1.5 Poppins-Regular,
    sans-serif;
}

.phone {
  position: sticky;
  top: 16px;
  width: 390px;
  height: min(844px, 100vh - 52px);
  overflow: hidden;
  border: 10px solid light-dark(#0f172a, #334155);
  border-radius: 34px;
  box-shadow: 0 20px 50px #0f172a33;
}

.phone iframe {
  width: 100%;
  height: 100%;
  border: 0;
}

aside {
  flex: 1 1 300px;
  min-width: 0;
  max-width: 780px;
}

header {
  display: flex;
  align-items: center;
  gap: 14px;
  margin: 16px 0 24px;
}

#panel {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(280px, 1fr));
  gap: 16px;
}

.column {
  display: flex;
  flex-direction: column;
  gap: 16px;
}

@media (width < 840px) {
  .phone {
    position: static;
  }
}

@media (width < 480px) {
  body {
    padding: 0;
  }

  .phone {
    width: 100%;
    height: 100dvh;
    border: 0;
    border-radius: 0;
  }

  aside {
    padding: 0 16px 16px;
  }
}
