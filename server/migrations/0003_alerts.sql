-- changed_at is NULL until the first change. Instances poll it for changes that they missed.
CREATE TABLE IF NOT EXISTS alert_rules (
  station_id CHAR(36) NOT NULL,
  type VARCHAR(32) NOT NULL,
  id CHAR(36) NOT NULL,
  threshold INT NULL,
  enabled BOOLEAN NOT NULL,
  revision INT NOT NULL,
  armed BOOLEAN NOT NULL,
  last_fired_at DATETIME(3) NULL,
  has_seen_mains BOOLEAN NOT NULL,
  changed_at DATETIME(3) NULL,
  PRIMARY KEY (station_id, type),
  INDEX (type, enabled),
  INDEX (changed_at),
  FOREIGN KEY (station_id) REFERENCES stations (id) ON DELETE CASCADE
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;

-- One row: since when the offline check has run without a gap, on any instance.
CREATE TABLE IF NOT EXISTS service_uptime (
  id TINYINT NOT NULL PRIMARY KEY,
  up_since DATETIME(3) NOT NULL,
  checked_at DATETIME(3) NOT NULL
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;

CREATE TABLE IF NOT EXISTS devices (
  token CHAR(36) NOT NULL PRIMARY KEY,
  platform VARCHAR(16) NOT NULL,
  user_id CHAR(36) NOT NULL,
  session_id CHAR(36) NOT NULL,
  registered_at DATETIME(3) NOT NULL,
  FOREIGN KEY (user_id) REFERENCES users (id) ON DELETE CASCADE,
  FOREIGN KEY (session_id) REFERENCES sessions (id) ON DELETE CASCADE
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;

-- acknowledged_at is the first acknowledgement by any device.
CREATE TABLE IF NOT EXISTS notifications (
  id CHAR(36) NOT NULL PRIMARY KEY,
  user_id CHAR(36) NOT NULL,
  station_id CHAR(36) NOT NULL,
  type VARCHAR(32) NOT NULL,
  title VARCHAR(255) NOT NULL,
  body VARCHAR(1000) NOT NULL,
  created_at DATETIME(3) NOT NULL,
  acknowledged_at DATETIME(3) NULL,
  email_due_at DATETIME(3) NULL,
  INDEX (user_id, created_at, id),
  INDEX (created_at),
  INDEX (email_due_at),
  FOREIGN KEY (user_id) REFERENCES users (id) ON DELETE CASCADE,
  FOREIGN KEY (station_id) REFERENCES stations (id) ON DELETE CASCADE
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;

-- A row exists until its device acknowledges its notification.
CREATE TABLE IF NOT EXISTS pending_deliveries (
  device_token CHAR(36) NOT NULL,
  notification_id CHAR(36) NOT NULL,
  stored_at DATETIME(3) NOT NULL,
  PRIMARY KEY (device_token, notification_id),
  INDEX (stored_at),
  FOREIGN KEY (device_token) REFERENCES devices (token) ON DELETE CASCADE,
  FOREIGN KEY (notification_id) REFERENCES notifications (id) ON DELETE CASCADE
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
