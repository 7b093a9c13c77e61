body {
  margin: 0;
  background: #e8edf1;
  color: #1a1d1f;
  font:
    14px/1.5 system-ui,
    sans-serif;
}

#root {
  display: flex;
  justify-content: center;
  align-items: flex-start;
  gap: 32px;
  padding: 16px;
}

iframe {
  width: 390px;
  height: min(844px, calc(100vh - 52px));
  border: 10px solid #1a1d1f;
  border-radius: 32px;
}

aside {
  width: 340px;
}

fieldset {
  display: grid;
  gap: 8px;
  margin-bottom: 12px;
  border: 0;
  border-radius: 12px;
  background: white;
}

legend {
  float: left;
  font-weight: 600;
}

@media (max-width: 820px) {
  #root {
    padding: 0;
  }
  iframe {
    width: 100vw;
    height: 100vh;
    border: 0;
    border-radius: 0;
  }
  aside {
    display: none;
  }
}
