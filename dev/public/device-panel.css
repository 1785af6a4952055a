#device-panel,
.crop-dialog {
  box-sizing: border-box;
  padding: 16px 20px;
  border: 0;
  color-scheme: light dark;
  background: light-dark(#fff, #1b2120);
  color: light-dark(#1b1f1e, #ecefee);
  font:
    14px/1.4 system-ui,
    sans-serif;
  overflow: auto;
  h2 {
    margin: 0;
    font-size: 18px;
  }
  h3 {
    margin: 20px 0 6px;
    font-size: 14px;
  }
  p,
  small {
    margin: 0 0 6px;
    color: light-dark(#5c6563, #a2adaa);
    font-size: 13px;
    overflow-wrap: anywhere;
  }
  small {
    display: block;
    margin: 0;
  }
  ul {
    margin: 0;
    padding: 0;
    list-style: none;
  }
  li,
  form,
  label,
  header {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 8px;
    padding: 3px 0;
  }
  li > div,
  input {
    flex: 1;
    min-width: 0;
  }
  button,
  input,
  select {
    padding: 6px 10px;
    border: 1px solid light-dark(#cfcdc6, #46504d);
    border-radius: 8px;
    background: light-dark(#f6f5f1, #101413);
    color: inherit;
    font: inherit;
  }
  button {
    cursor: pointer;
  }
}
#device-panel[popover] {
  inset: auto 0 0;
  width: 100%;
  max-height: 60%;
  border-radius: 16px 16px 0 0;
  box-shadow: 0 0 24px #0006;
}
#device-panel-toggle {
  position: fixed;
  top: 45%;
  right: 0;
  width: 12px;
  height: 56px;
  padding: 0;
  border: 0;
  border-radius: 8px 0 0 8px;
  background: #8886;
  cursor: pointer;
}
#device-panel .samples {
  display: grid;
  grid-template-columns: repeat(4, 1fr);
  gap: 8px;
  margin-bottom: 6px;
  button {
    padding: 0 0 4px;
    font-size: 12px;
    overflow: hidden;
  }
  img {
    display: block;
    width: 100%;
    height: 90px;
    margin-bottom: 4px;
    object-fit: cover;
    object-position: top;
  }
}
.crop-dialog {
  border-radius: 16px;
  img {
    max-height: 70vh;
  }
}
.framed #device-panel-toggle {
  display: none;
}
