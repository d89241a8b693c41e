button,
select,
input[type='text'] {
  flex: none;
  box-sizing: border-box;
  padding: 5px 12px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--fill);
  color: var(--text);
  font: inherit;
}

select,
input[type='text'] {
  width: 52%;
  text-overflow: ellipsis;
}

button,
summary {
  cursor: pointer;
}

button:hover,
button[aria-pressed='true'] {
  border-color: var(--accent);
}

button.primary {
  border-color: var(--accent);
  background: var(--accent);
  color: var(--background);
  font-family: Poppins-SemiBold, sans-serif;
  letter-spacing: 0.1em;
}

button.station::before {
  content: '';
  display: inline-block;
  width: 8px;
  height: 8px;
  margin-right: 8px;
  border-radius: 50%;
  background: var(--secondary);
}

button.station[data-connected='true']::before {
  background: var(--accent);
}

mark {
  padding: 1px 8px;
  border-radius: 10px;
  background: rgb(52 211 153 / 14%);
  color: var(--accent);
  font-size: 11px;
}

.card > details > summary {
  padding: 6px 0;
  color: var(--secondary);
}

.buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  margin: 8px 0;
}

.field {
  display: flex;
  gap: 10px;
  align-items: center;
  min-height: 36px;
}

.field span {
  flex: 1;
}

.field input[type='range'] {
  width: 42%;
}

.field output {
  width: 68px;
  text-align: right;
  white-space: nowrap;
}

input[role='switch'] {
  width: 38px;
  height: 22px;
  margin: 0;
  border-radius: 11px;
  background: radial-gradient(circle, var(--text) 8px, transparent 8.5px) left /
    22px no-repeat var(--border);
  transition: background 150ms;
  cursor: pointer;
  appearance: none;
}

input[role='switch']:checked {
  background-color: var(--accent);
  background-position: right;
}
