@import '../fonts.css';

:root {
  --background: #05070d;
  --card: #111827;
  --fill: #1f2937;
  --border: #374151;
  --text: #fafafa;
  --secondary: #9ca3af;
  --accent: #34d399;
  --warning: #fbbf24;
  --danger: #f87171;
  color-scheme: dark;
  accent-color: var(--accent);
}

body {
  margin: 0;
  background: var(--background);
  color: var(--text);
  font:
    13px / 1.5 Poppins-Regular,
    sans-serif;
  font-synthesis: none;
}

h1,
h2,
h3 {
  margin: 0;
  font-family: Poppins-SemiBold, sans-serif;
}

h1 {
  margin-bottom: 12px;
  font-size: 20px;
}

h1 span,
a {
  color: var(--accent);
}

h2 {
  flex: 1;
  font-size: 15px;
}

h3 {
  margin-top: 12px;
  color: var(--secondary);
  font-size: 11px;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}

small {
  display: block;
  color: var(--secondary);
  font-size: 12px;
}

[role='alert'] {
  padding: 12px 16px;
  border-radius: 12px;
  background: #2a1314;
  color: var(--danger);
}

.page {
  display: flex;
  gap: 28px;
  align-items: flex-start;
  justify-content: center;
  padding: 16px 28px;
}

.phones {
  position: sticky;
  top: 16px;
  display: flex;
  gap: 20px;
}

.phone {
  margin: 0;
}

.phone figcaption {
  display: flex;
  gap: 8px;
  align-items: center;
  padding: 10px 12px 0;
}

.phone figcaption span {
  flex: 1;
  color: var(--secondary);
}

.screen {
  position: relative;
  max-height: calc(100vh - 90px);
  overflow: hidden;
  border: 8px solid var(--fill);
  border-radius: 44px;
}

.screen iframe {
  width: 100%;
  height: 100%;
  border: 0;
}

.screen p {
  position: absolute;
  inset: 0;
  display: grid;
  place-items: center;
  margin: 0;
  background: rgb(5 7 13 / 80%);
  backdrop-filter: blur(12px);
}

.panel {
  flex: 1;
  min-width: 320px;
  max-width: 880px;
}

.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(320px, 1fr));
  gap: 12px;
}

.column {
  display: flex;
  flex-direction: column;
  gap: 12px;
}

.card {
  padding: 14px 18px;
  border-radius: 20px;
  background: var(--card);
}

.card header {
  display: flex;
  gap: 6px;
  align-items: center;
  margin-bottom: 4px;
}

.card ul {
  max-height: 168px;
  margin: 0;
  padding: 0;
  overflow-y: auto;
  list-style: none;
}

.card li {
  display: flex;
  gap: 12px;
  align-items: flex-start;
  justify-content: space-between;
  padding: 8px 0;
  border-top: 1px solid var(--fill);
  overflow-wrap: anywhere;
}

.card li[data-severity='warning'] {
  color: var(--warning);
}

.card li[data-severity='critical'] {
  color: var(--danger);
}

pre {
  font: inherit;
  white-space: pre-wrap;
}
