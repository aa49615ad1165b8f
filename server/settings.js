import {existsSync} from 'node:fs';
import {emailField} from '@kaambahi/domain/schemas/fields';
import {createIntegerField} from '@kaambahi/domain/schemas/numberFields';
import _ from 'lodash';
import {z} from 'zod';

const HTTPS_OR_LOOPBACK =
  /^https:|^http:\/\/(localhost|127\.0\.0\.1):\d+(\/|$)/;
const ENV_FILE = new URL('.env', import.meta.url);

const environmentSchema = z
  .object({
    DATABASE_URL: z
      .string('Required')
      .regex(
        /^postgres(ql)?:\/\//,
        'Expected postgres://user:password@host:5432/database',
      ),
    DATABASE_TIMEOUT_SECONDS: createIntegerField(1, 3600).optional(),
    OWNER_EMAILS: z
      .string('Required')
      .transform(text => _.compact(text.split(/[\s,]+/)))
      .pipe(z.array(emailField).min(1)),
    SMTP_URL: z.url({
      protocol: /^smtps?$/,
      error: 'Expected smtp://host:587 or smtps://host:465',
    }),
    MAIL_FROM: z.string('Required').includes('@', 'Expected an e-mail address'),
    PRIVACY_COMPANY: z.string().optional(),
    PRIVACY_EMAIL: emailField.optional(),
    PUBLIC_URL: z
      .url({protocol: /^https?$/, error: 'Expected an http(s) URL'})
      .transform(url => _.trimEnd(url, '/')),
    STORAGE_LIMIT_MB: createIntegerField(1, 1_000_000).optional(),
    HOST: z.string().default('127.0.0.1'),
    PORT: createIntegerField(0, 65535).default(4000),
    OIDC_ISSUER: z
      .url()
      .regex(HTTPS_OR_LOOPBACK, 'Expected an https URL')
      .optional(),
    OIDC_CLIENT_ID: z.string().optional(),
  })
  .refine(
    ({OIDC_ISSUER, OIDC_CLIENT_ID}) =>
      Boolean(OIDC_ISSUER) === Boolean(OIDC_CLIENT_ID),
    'Set both OIDC_ISSUER and OIDC_CLIENT_ID, or neither',
  );

/** Returns the settings with camelCase keys, or exits after listing what is wrong. */
export function loadSettings() {
  if (existsSync(ENV_FILE)) {
    process.loadEnvFile(ENV_FILE);
  }
  const result = environmentSchema.safeParse(_.pickBy(process.env));
  if (!result.success) {
    process.stderr.write(
      `Invalid settings (see server/.env.example):\n${z.prettifyError(result.error)}\n`,
    );
    process.exit(1);
  }
  return _.mapKeys(result.data, (value, name) => _.camelCase(name));
}
