import { type ReactElement, useState } from 'react';

import type { StationState } from '../../simulator/types';
import { useRunAction } from './controlHooks';
import { Card } from './controls';
import { StationBehaviorFields } from './StationBehaviorFields';
import { StationReadingFields } from './StationReadingFields';

function StationControls({ station }: { station: StationState }): ReactElement {
  const runAction = useRunAction();
  const { serial, model, firmwareVersion, firmwareJob } = station;
  return (
    <>
      <small>
        {model} · {serial} · firmware {firmwareVersion}
        {firmwareJob &&
          ` · update ${firmwareJob.state}, ${firmwareJob.progressPct} %`}
      </small>
      <StationReadingFields station={station} />
      <StationBehaviorFields station={station} />
      <div className="buttons">
        <button
          onClick={() => runAction(control => control.factoryReset(serial))}
        >
          Factory reset
        </button>
        <button
          onClick={() => runAction(control => control.removeStation(serial))}
        >
          Remove from the simulator
        </button>
      </div>
    </>
  );
}

export function StationCard({
  stations,
}: {
  stations: StationState[];
}): ReactElement {
  const [selectedSerial, setSelectedSerial] = useState<string>();
  const selectedStation =
    stations.find(({ serial }) => serial === selectedSerial) ?? stations[0];
  return (
    <Card title="Stations">
      <div className="buttons">
        {stations.map(station => (
          <button
            key={station.serial}
            className="station"
            aria-pressed={station === selectedStation}
            data-connected={station.isCloudConnected}
            title={station.isCloudConnected ? 'Connected' : 'Not connected'}
            onClick={() => setSelectedSerial(station.serial)}
          >
            {station.label}
          </button>
        ))}
      </div>
      {selectedStation && <StationControls station={selectedStation} />}
    </Card>
  );
}
