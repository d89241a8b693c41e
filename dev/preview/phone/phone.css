@import '../fonts.css';

html {
  --inset-top: 32px;
  --inset-bottom: 24px;
  font-synthesis: none;
}

html[data-platform='ios'] {
  --inset-top: 47px;
  --inset-bottom: 34px;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
  flex-direction: column;
}

* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/* react-native-safe-area-context reads the insets from this element's padding. */
body > div[style*='safe-area-inset-top'] {
  padding-top: var(--inset-top) !important;
  padding-bottom: var(--inset-bottom) !important;
}

/* The status bar and the home bar, inverted against whatever is behind them. */
body::before,
body::after {
  position: fixed;
  z-index: 10000;
  mix-blend-mode: difference;
  pointer-events: none;
}

body::before {
  content: '9:41';
  top: 0;
  left: 28px;
  color: #fff;
  font: 14px / var(--inset-top) Poppins-SemiBold;
}

body::after {
  content: '';
  bottom: 8px;
  left: 35%;
  width: 30%;
  height: 4px;
  border-radius: 2px;
  background: #fff;
}
