import type { Environment } from './processes';

export const REDIS_URL = process.env.REDIS_URL ?? 'redis://localhost:6379';

interface ServerResources {
  databaseUrl: string;
  smtpPort: number;
  storageDirectory: string;
}

/** Returns the server's settings for development and tests. */
export function buildServerEnvironment({
  databaseUrl,
  smtpPort,
  storageDirectory,
}: ServerResources): Environment {
  return {
    DATABASE_URL: databaseUrl,
    REDIS_URL,
    SECRET_KEY: 'a secret key for development and tests only',
    SMTP_HOST: '127.0.0.1',
    SMTP_PORT: String(smtpPort),
    SMTP_SECURITY: 'none',
    SMTP_USERNAME: '',
    MAIL_FROM: 'porchnote@example.com',
    STORAGE_DIRECTORY: storageDirectory,
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'warning',
  };
}
