body {
  margin: 0;
  background: #e8edf1;
  color: #1a1d1f;
  font:
    14px/1.4 system-ui,
    sans-serif;
  accent-color: #526674;
}

#root {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  align-items: flex-start;
  gap: 32px;
  padding: 16px;
}

iframe {
  width: 390px;
  height: min(844px, calc(100vh - 52px));
  border: 10px solid #1a1d1f;
  border-radius: 36px;
  background: #f8f9fa;
  box-shadow: 0 12px 32px rgb(26 29 31 / 20%);
}

aside {
  display: grid;
  gap: 12px;
  width: 360px;
}

h1 {
  margin: 8px 0 0;
  font-size: 20px;
}

fieldset {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 10px;
  min-width: 0;
  margin: 0;
  padding: 16px;
  border: 0;
  border-radius: 16px;
  background: white;
}

legend {
  float: left;
  padding: 0;
  font-weight: 600;
}

label {
  display: flex;
  align-items: center;
  gap: 8px;
}

input {
  margin: 0;
}

small {
  display: block;
  color: #646b73;
  font-size: 12px;
}

code {
  white-space: nowrap;
}

button,
select {
  padding: 8px 12px;
  border: 1px solid #e2e8f0;
  border-radius: 10px;
  background: #f8fafc;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

select {
  flex: 1;
  min-width: 0;
}

button:hover,
button[aria-pressed='true'] {
  border-color: #526674;
  background: #e8edf1;
}

.columns {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px;
}

@media (max-width: 440px) {
  #root {
    padding: 0 0 16px;
  }
  iframe {
    width: 100vw;
    height: 100vh;
    border: 0;
    border-radius: 0;
  }
}
