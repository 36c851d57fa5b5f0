:root {
  --brand: #047857;
  --brand-container: #dcf3ea;
  --brand-dark: #052e25;
  --muted: #5c6f68;
  --outline: #cfdad6;
  --background: #f3f6f5;
  accent-color: var(--brand);
}

* {
  box-sizing: border-box;
  margin: 0;
  min-width: 0;
}

body {
  background: var(--background);
  color: #0f1f1a;
  font:
    15px/1.45 system-ui,
    sans-serif;
}

header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px 32px;
  padding: 16px 24px;
  background: linear-gradient(135deg, #064e3b, var(--brand));
  color: white;
  accent-color: #fcd34d;

  & > :first-child {
    margin-right: auto;
  }

  & label {
    flex-direction: row;
    align-items: center;
    gap: 8px;
    color: inherit;
    font: inherit;
  }
}

h1 {
  font-size: 22px;
}

h2 {
  font-size: 17px;
}

.overline {
  font-size: 11px;
  font-weight: 700;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}

main {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(380px, 100%), 1fr));
  gap: 16px;
  padding: 20px 24px;
}

.column,
section,
form,
fieldset {
  display: flex;
  flex-direction: column;
  gap: 12px;
}

section,
fieldset {
  padding: 16px;
  border: 1px solid var(--outline);
  border-radius: 16px;
  background: white;
}

label,
legend {
  display: flex;
  flex-direction: column;
  gap: 4px;
  color: var(--muted);
  font-size: 13px;
  font-weight: 600;
}

input,
select,
textarea,
button {
  padding: 8px 12px;
  border: 1px solid var(--outline);
  border-radius: 10px;
  font:
    15px/1.4 system-ui,
    sans-serif;
}

button {
  flex: none;
  border: 0;
  background: var(--brand);
  color: white;
  font-weight: 600;
  cursor: pointer;

  &.secondary {
    background: var(--brand-container);
    color: var(--brand-dark);
  }

  &:disabled {
    opacity: 0.35;
    cursor: default;
  }
}

.row {
  display: flex;
  flex-flow: row wrap;
  align-items: end;
  gap: 8px;

  & label {
    flex: 1;
  }
}

.clock {
  min-height: 128px;
  padding: 14px;
  border-radius: 14px;
  background: var(--brand-dark);
  color: white;
  text-align: center;

  & .overline {
    color: #fcd34d;
  }
}

#clock-time {
  font-size: 44px;
  font-weight: 800;
  font-variant-numeric: tabular-nums;
}

ul,
ol {
  padding: 0;
  overflow-y: auto;
  overflow-wrap: anywhere;
  list-style: none;
}

ul {
  max-height: 400px;

  &:empty::before {
    content: attr(data-empty);
    color: var(--muted);
  }

  & li {
    display: flex;
    align-items: center;
    gap: 8px;
    padding: 8px 0;
    border-top: 1px solid var(--background);
  }

  & li > :first-child {
    flex: 1;
  }

  & small {
    display: block;
    color: var(--muted);
  }
}

#messages {
  display: flex;
  flex-direction: column-reverse;
  gap: 6px;
  height: 170px;

  & li {
    align-self: start;
    max-width: 80%;
    padding: 6px 12px;
    border-radius: 12px;
    background: var(--background);
    white-space: pre-wrap;
  }

  & .club {
    align-self: end;
    background: var(--brand-container);
  }
}

#notice:not(:empty) {
  position: fixed;
  bottom: 16px;
  left: 50%;
  padding: 10px 18px;
  border-radius: 12px;
  background: var(--brand-dark);
  color: white;
  translate: -50%;

  &.error {
    background: #b91c1c;
  }
}
