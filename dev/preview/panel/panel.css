.panel-page {
  box-sizing: border-box;
  justify-content: center;
  align-items: center;
  gap: 32px;
  padding: 16px;
  background: #0d0f0b;
  color: #f0e9dc;
  font: 14px Barlow-Regular;

  iframe {
    flex: none;
    width: 390px;
    height: min(844px, 100% - 16px);
    border: 8px solid #000;
    border-radius: 48px;
    outline: 1px solid #3f4433;
  }

  aside {
    flex: 0 1 760px;
    max-height: 100%;
    overflow-y: auto;
  }

  h1 {
    margin: 0 0 12px;
    font: 28px BarlowSemiCondensed-SemiBold;
  }

  .sections {
    columns: 340px;
    gap: 12px;
  }

  fieldset {
    display: flex;
    flex-wrap: wrap;
    gap: 8px;
    min-width: 0;
    margin: 0 0 12px;
    padding: 8px 12px 12px;
    border: 1px solid #3f4433;
    border-radius: 14px;
    break-inside: avoid;
  }

  legend {
    padding: 0 4px;
    color: #ada796;
    font: 12px Barlow-SemiBold;
    letter-spacing: 1.2px;
    text-transform: uppercase;
  }

  label,
  fieldset > p {
    display: flex;
    justify-content: space-between;
    align-items: center;
    width: 100%;
    margin: 0;
  }

  button,
  input,
  select {
    box-sizing: border-box;
    padding: 7px 10px;
    border: 0;
    border-radius: 8px;
    background: #343a2c;
    color: inherit;
    font: inherit;
  }

  input,
  select {
    width: 200px;
  }

  button {
    flex-grow: 1;
    background: #4a6741;
    cursor: pointer;
  }

  .alert {
    width: 100%;
    background: #26282c;
    text-align: left;
  }
}
