import {
  type Connection,
  type ConnectionOptions,
  createConnection,
  createPool,
  type Pool,
} from 'mysql2/promise';

import { SetupError } from './SetupError';

/** go-sql-driver's form: `user:password@tcp(host:port)/database?options`. */
const DSN_PATTERN =
  /^(?<prefix>(?<user>[^:@]+)(?::(?<password>.*))?@tcp\((?<host>[^:)]+)(?::(?<port>\d+))?\)\/)(?<database>[^?]*)(?<query>\?.*)?$/;

function matchDsn(dsn: string): Partial<Record<string, string>> {
  const groups = DSN_PATTERN.exec(dsn)?.groups;
  if (!groups) {
    throw new SetupError(
      'The database address must have the form user:password@tcp(host:port)/database.',
    );
  }
  return groups;
}

function parseDsn(dsn: string): ConnectionOptions {
  const { user, password, host, port = '3306', database } = matchDsn(dsn);
  return { user, password, host, port: Number(port), database, timezone: 'Z' };
}

export function replaceDatabaseName(dsn: string, databaseName: string): string {
  const { prefix, query = '' } = matchDsn(dsn);
  return `${prefix}${databaseName}${query}`;
}

async function connectToServer(
  options: ConnectionOptions,
): Promise<Connection> {
  try {
    return await createConnection({ ...options, database: undefined });
  } catch (error) {
    throw new SetupError(
      `Cannot connect to MySQL at ${options.host}:${options.port} as ${options.user} (${(error as Error).message}). ` +
        'Start MySQL 8.4 or MariaDB 10.11, or put its address in WATTKEEP_DATABASE_DSN for `npm run dev` ' +
        'and in WATTKEEP_TEST_DATABASE_DSN for tests.',
    );
  }
}

async function runDatabaseStatement(
  dsn: string,
  statement: string,
): Promise<void> {
  const options = parseDsn(dsn);
  if (!options.database) {
    throw new SetupError(
      'The database address must end in a database name, such as /wattkeep_dev.',
    );
  }
  const connection = await connectToServer(options);
  try {
    await connection.query(statement, [options.database]);
  } finally {
    await connection.end();
  }
}

export function createDatabase(dsn: string): Promise<void> {
  return runDatabaseStatement(
    dsn,
    'CREATE DATABASE IF NOT EXISTS ?? CHARACTER SET utf8mb4',
  );
}

export function dropDatabase(dsn: string): Promise<void> {
  return runDatabaseStatement(dsn, 'DROP DATABASE IF EXISTS ??');
}

export function openDatabase(dsn: string): Pool {
  return createPool({ ...parseDsn(dsn), connectionLimit: 2 });
}
