html,
body,
#root {
  height: 100%;
}

body {
  overflow: hidden;
  -webkit-font-smoothing: antialiased;
}

#root {
  display: flex;
}

/* A phone draws no focus outline and no permanent scroll bar. */
* {
  outline: none;
  scrollbar-width: none;
}

/*
 * The status bar and the home indicator. They are visible only with safe-area insets, which the
 * screenshot run simulates. The filter makes them white on a dark screen and black on a light one.
 */
body::before,
body::after {
  content: '';
  position: fixed;
  z-index: 100000;
  pointer-events: none;
  backdrop-filter: grayscale(1) invert(1) contrast(100);
}

body::before {
  inset: 0 0 auto;
  height: env(safe-area-inset-top);
  mask: url('status-bar.svg') center / 100% auto no-repeat;
}

body::after {
  inset: auto calc(50% - 67px) 8px;
  height: min(5px, env(safe-area-inset-bottom));
  border-radius: 3px;
}

/* A phone's multiline input grows with its text. */
textarea {
  field-sizing: content;
}
