-- A manufactured device. It outlives its owners.
CREATE TABLE IF NOT EXISTS units (
  serial VARCHAR(64) NOT NULL PRIMARY KEY,
  model VARCHAR(32) NOT NULL,
  secret_hash CHAR(64) NOT NULL,
  firmware_version VARCHAR(64) NOT NULL,
  claim_hash CHAR(64) NULL,
  claim_expires_at DATETIME(3) NULL,
  -- No foreign key: deleting the user must not make a consumed claim secret usable again.
  claim_user_id CHAR(36) NULL,
  created_at DATETIME(3) NOT NULL
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;

-- One ownership of a unit. Everything that belongs to the owner refers to this row.
CREATE TABLE IF NOT EXISTS stations (
  id CHAR(36) NOT NULL PRIMARY KEY,
  owner_id CHAR(36) NOT NULL,
  serial VARCHAR(64) NOT NULL UNIQUE,
  model VARCHAR(32) NOT NULL,
  firmware_version VARCHAR(64) NOT NULL,
  name VARCHAR(32) NOT NULL,
  time_zone VARCHAR(64) NOT NULL,
  last_seen_at DATETIME(3) NULL,
  last_telemetry TEXT NULL,
  created_at DATETIME(3) NOT NULL,
  FOREIGN KEY (owner_id) REFERENCES users (id) ON DELETE CASCADE,
  FOREIGN KEY (serial) REFERENCES units (serial)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
