CREATE TABLE IF NOT EXISTS users (
  id CHAR(36) NOT NULL PRIMARY KEY,
  email VARCHAR(254) NOT NULL UNIQUE,
  email_alerts_enabled BOOLEAN NOT NULL,
  created_at DATETIME(3) NOT NULL
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;

CREATE TABLE IF NOT EXISTS sessions (
  id CHAR(36) NOT NULL PRIMARY KEY,
  user_id CHAR(36) NOT NULL,
  expires_at DATETIME(3) NOT NULL,
  created_at DATETIME(3) NOT NULL,
  INDEX (expires_at),
  FOREIGN KEY (user_id) REFERENCES users (id) ON DELETE CASCADE
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;

-- The newest code of an address. It has no foreign key, because the user may not exist yet.
CREATE TABLE IF NOT EXISTS sign_in_codes (
  email VARCHAR(254) NOT NULL PRIMARY KEY,
  code_hash CHAR(60) NOT NULL,
  attempt_count INT NOT NULL,
  expires_at DATETIME(3) NOT NULL,
  INDEX (expires_at)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;

-- Fixed-window counters for the sign-in limits. The id is a SHA-256, so no address is stored.
CREATE TABLE IF NOT EXISTS rate_counters (
  id CHAR(64) NOT NULL PRIMARY KEY,
  event_count INT NOT NULL,
  expires_at DATETIME(3) NOT NULL,
  INDEX (expires_at)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;

-- When each scheduled job last started, on any instance.
CREATE TABLE IF NOT EXISTS job_runs (
  name VARCHAR(64) NOT NULL PRIMARY KEY,
  started_at DATETIME(3) NOT NULL
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
