/** The server shows a station's secret only once, so the simulator keeps its units in a table of the dev database. */
import type { Pool, RowDataPacket } from 'mysql2/promise';

import type { StationRecord } from '../simulator/SimulatedStation';

export async function loadStationRecords(
  database: Pool,
): Promise<StationRecord[]> {
  await database.query(
    'CREATE TABLE IF NOT EXISTS dev_simulator (id INT PRIMARY KEY, records MEDIUMTEXT NOT NULL) CHARACTER SET utf8mb4',
  );
  const [[row]] = await database.query<RowDataPacket[]>(
    'SELECT records FROM dev_simulator',
  );
  return row ? JSON.parse(row.records) : [];
}

export async function saveStationRecords(
  database: Pool,
  records: StationRecord[],
): Promise<void> {
  await database.query(
    'REPLACE INTO dev_simulator (id, records) VALUES (1, ?)',
    [JSON.stringify(records)],
  );
}
