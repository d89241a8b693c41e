-- Hour rows are the record; day rows are derived from them. start_at is in UTC.
CREATE TABLE IF NOT EXISTS energy_buckets (
  station_id CHAR(36) NOT NULL,
  period ENUM('day', 'hour') NOT NULL,
  start_at DATETIME(3) NOT NULL,
  wh_in DOUBLE NOT NULL,
  wh_out DOUBLE NOT NULL,
  PRIMARY KEY (station_id, period, start_at),
  FOREIGN KEY (station_id) REFERENCES stations (id) ON DELETE CASCADE
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;

-- The time zone and the end of a station's valid day rows. Deleting a row has them rebuilt.
CREATE TABLE IF NOT EXISTS energy_rollups (
  station_id CHAR(36) NOT NULL PRIMARY KEY,
  time_zone VARCHAR(64) NOT NULL,
  rolled_up_until DATETIME(3) NOT NULL,
  FOREIGN KEY (station_id) REFERENCES stations (id) ON DELETE CASCADE
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;

-- The last frame of a closed connection, whose watts are held until the station's next frame.
CREATE TABLE IF NOT EXISTS energy_held_samples (
  station_id CHAR(36) NOT NULL PRIMARY KEY,
  received_at DATETIME(3) NOT NULL,
  watts_in DOUBLE NOT NULL,
  watts_out DOUBLE NOT NULL,
  FOREIGN KEY (station_id) REFERENCES stations (id) ON DELETE CASCADE
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;

-- Committed flushes. The primary key makes a retried flush add nothing.
CREATE TABLE IF NOT EXISTS energy_flushes (
  id CHAR(36) NOT NULL PRIMARY KEY,
  flushed_at DATETIME(3) NOT NULL,
  KEY (flushed_at)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
