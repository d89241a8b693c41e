import { type ReactElement, type ReactNode, useState } from 'react';

interface ControlProps<Value> {
  label: string;
  value: Value;
  onChange(value: Value): void;
}

export function Card(props: {
  title: string;
  action?: ReactNode;
  children: ReactNode;
}): ReactElement {
  return (
    <section className="card" aria-label={props.title}>
      <header>
        <h2>{props.title}</h2>
        {props.action}
      </header>
      {props.children}
    </section>
  );
}

export function Toggle({
  label,
  value,
  onChange,
}: ControlProps<boolean>): ReactElement {
  return (
    <label className="field">
      <span>{label}</span>
      <input
        type="checkbox"
        role="switch"
        checked={value}
        onChange={event => onChange(event.target.checked)}
      />
    </label>
  );
}

export type Option<Value> = readonly [label: string, value: Value];

/** Option values are compared by their JSON, so they may be objects. */
export function Select<const Value>({
  label,
  value,
  options,
  onChange,
}: ControlProps<Value> & { options: readonly Option<Value>[] }): ReactElement {
  return (
    <label className="field">
      <span>{label}</span>
      <select
        value={JSON.stringify(value)}
        onChange={event => onChange(JSON.parse(event.target.value))}
      >
        {options.map(([optionLabel, optionValue]) => (
          <option key={optionLabel} value={JSON.stringify(optionValue)}>
            {optionLabel}
          </option>
        ))}
      </select>
    </label>
  );
}

/** Reports the value on release, so that a drag is one change. */
export function Slider({
  label,
  value,
  unit,
  min = 0,
  max,
  onChange,
}: ControlProps<number> & {
  unit: string;
  min?: number;
  max: number;
}): ReactElement {
  const [draftValue, setDraftValue] = useState<number | null>(null);
  const commitDraft = (): void => {
    if (draftValue !== null) {
      onChange(draftValue);
      setDraftValue(null);
    }
  };
  const shownValue = Math.round(draftValue ?? value);
  return (
    <label className="field">
      <span>{label}</span>
      <input
        type="range"
        min={min}
        max={max}
        value={shownValue}
        onChange={event => setDraftValue(event.target.valueAsNumber)}
        onPointerUp={commitDraft}
        onKeyUp={commitDraft}
      />
      <output>
        {shownValue} {unit}
      </output>
    </label>
  );
}
