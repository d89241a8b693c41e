import { type ReactElement, useState } from 'react';

import type { ModelCode } from '../../simulator/types';
import { useRunAction } from './controlHooks';
import { Card, type Option, Select } from './controls';

const MODELS: Option<ModelCode>[] = [
  ['WK-200 (unsupported)', 'WK-200'],
  ['Trail 500', 'WK-500'],
  ['Trail 1000', 'WK-1000'],
  ['Ridge 1500', 'WK-1500'],
  ['Ridge 3000', 'WK-3000'],
  ['Ridge 6000', 'WK-6000'],
];

export function ServerCard(): ReactElement {
  const runAction = useRunAction();
  const [model, setModel] = useState<ModelCode>('WK-1500');
  const [version, setVersion] = useState('2.0.0');
  return (
    <Card title="Factory and server">
      <Select
        label="Model"
        options={MODELS}
        value={model}
        onChange={setModel}
      />
      <label className="field">
        <span>Firmware version to publish</span>
        <input
          type="text"
          value={version}
          onChange={event => setVersion(event.target.value)}
        />
      </label>
      <div className="buttons">
        <button
          onClick={() => runAction(control => control.createStation({ model }))}
        >
          New station
        </button>
        <button
          onClick={() =>
            runAction(control => control.publishRelease({ model, version }))
          }
        >
          Publish firmware
        </button>
        <button onClick={() => runAction(control => control.restartServer())}>
          Restart server
        </button>
      </div>
    </Card>
  );
}
