CREATE TABLE IF NOT EXISTS firmware_releases (
  model VARCHAR(32) NOT NULL,
  version VARCHAR(64) NOT NULL,
  notes_url VARCHAR(2048) NOT NULL,
  min_app_version VARCHAR(64) NOT NULL,
  size_bytes BIGINT NOT NULL,
  sha256 CHAR(64) NOT NULL,
  signature VARCHAR(128) NOT NULL,
  created_at DATETIME(3) NOT NULL,
  PRIMARY KEY (model, version)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;

CREATE TABLE IF NOT EXISTS firmware_jobs (
  -- Orders the jobs of one station, which never overlap.
  sequence_number BIGINT NOT NULL AUTO_INCREMENT PRIMARY KEY,
  id CHAR(36) NOT NULL UNIQUE,
  station_id CHAR(36) NOT NULL,
  version VARCHAR(64) NOT NULL,
  state VARCHAR(16) NOT NULL,
  progress_pct INT NOT NULL,
  error_code VARCHAR(64) NULL,
  updated_at DATETIME(3) NOT NULL,
  is_active TINYINT GENERATED ALWAYS AS (IF(state IN ('done', 'failed'), NULL, 1)) STORED,
  -- A unique key ignores NULL, so this one allows one active job for each station.
  UNIQUE KEY (station_id, is_active),
  KEY (is_active, updated_at),
  FOREIGN KEY (station_id) REFERENCES stations (id) ON DELETE CASCADE
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
