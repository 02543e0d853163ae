import dotenv from 'dotenv';
import {z} from 'zod';

export const DEFAULT_REGISTRATION_LIMIT = 10;

export const databaseEnvironment = z.object({
  DATABASE_URL: z.string('is required').min(1, 'is required'),
});

export const serverEnvironment = databaseEnvironment.extend({
  JWT_SECRET: z
    .string('is required')
    .min(16, 'must have at least 16 characters'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  REGISTRATION_LIMIT: z.coerce
    .number()
    .int()
    .min(1)
    .default(DEFAULT_REGISTRATION_LIMIT),
  LOG_LEVEL: z.enum(['info', 'warn', 'error', 'silent']).default('info'),
});

/** Reads process.env and .env. Exits with status 1 if a variable is invalid. */
export function readEnvironment(schema) {
  dotenv.config({quiet: true});
  const result = schema.safeParse(process.env);
  if (!result.success) {
    for (const issue of result.error.issues) {
      console.error(`Environment variable ${issue.path}: ${issue.message}`);
    }
    process.exit(1);
  }
  return result.data;
}
