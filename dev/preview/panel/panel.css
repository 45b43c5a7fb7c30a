.panel,
.stage {
  --accent: #6fb3b5;
  color: #e8ecec;
  font:
    13px/1.4 RoundedMplus1c-Regular,
    sans-serif;
}

.panel {
  display: grid;
  gap: 16px;
  max-width: 560px;
  margin: 0 auto;
  padding: 20px 16px;
}

.panel h1 {
  margin: 0;
  font:
    20px/1.4 RoundedMplus1c-Bold,
    sans-serif;
}

.panel h2 {
  margin: 0 0 6px;
  color: #a8adaf;
  font:
    11px/1.4 RoundedMplus1c-Medium,
    sans-serif;
  letter-spacing: 0.1em;
  text-transform: uppercase;
}

.panel p {
  margin: 0;
  color: #a8adaf;
}

.panel p[role='alert'] {
  flex-basis: 100%;
  color: #ff6b6b;
}

.button-row {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}

.button-grid {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 6px;
}

:is(.button-row, .button-grid) > :is(button, label) {
  position: relative;
  padding: 6px 10px;
  border: 1px solid #33383a;
  border-radius: 8px;
  background: #191e1f;
  color: inherit;
  font: inherit;
  text-align: left;
  cursor: pointer;

  &:hover {
    border-color: var(--accent);
  }

  &:focus-visible,
  &:has(:focus-visible) {
    outline: 2px solid #fff;
  }

  &[aria-pressed='true'],
  &.is-selected {
    border-color: var(--accent);
    background: color-mix(in srgb, var(--accent) 22%, #191e1f);
  }

  &.fault {
    --accent: #ff6b6b;
  }

  small {
    display: block;
    color: #b4babc;
    font-size: 11px;
  }

  input {
    position: absolute;
    width: 0;
    opacity: 0;
  }
}
