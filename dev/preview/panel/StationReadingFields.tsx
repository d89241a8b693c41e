import type { ReactElement } from 'react';

import type { Readings, StationState } from '../../simulator/types';
import { useRunAction } from './controlHooks';
import { Select, Slider, Toggle } from './controls';

const PORT_LABELS = { ac: 'AC port', v12: '12 V port', usb: 'USB ports' };

export function StationReadingFields({
  station: { serial, telemetry },
}: {
  station: StationState;
}): ReactElement {
  const runAction = useRunAction();
  const setReadings = (readings: Readings): void =>
    runAction(control => control.setReadings(serial, readings));
  return (
    <>
      <h3>Readings</h3>
      <Slider
        label="Charge"
        unit="%"
        max={100}
        value={telemetry.socPct}
        onChange={socPct => setReadings({ socPct })}
      />
      <Slider
        label="Load"
        unit="W"
        max={2000}
        value={telemetry.wattsOut}
        onChange={wattsOut => setReadings({ wattsOut })}
      />
      <Slider
        label="Input"
        unit="W"
        max={1000}
        value={telemetry.wattsIn}
        onChange={wattsIn => setReadings({ wattsIn })}
      />
      <Slider
        label="Temperature"
        unit="°C"
        min={-20}
        max={70}
        value={telemetry.tempC ?? 0}
        onChange={tempC => setReadings({ tempC })}
      />
      <Select
        label="Input source"
        options={[
          ['None', 'none'],
          ['Mains', 'mains'],
          ['Solar', 'solar'],
          ['Vehicle', 'vehicle'],
        ]}
        value={telemetry.inputSource}
        onChange={inputSource => setReadings({ inputSource })}
      />
      {telemetry.ports.map(({ key, on }) => (
        <Toggle
          key={key}
          label={PORT_LABELS[key]}
          value={on}
          onChange={isOn =>
            runAction(control => control.setPort(serial, key, isOn))
          }
        />
      ))}
    </>
  );
}
