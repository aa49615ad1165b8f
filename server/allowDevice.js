import {emailField} from '@kaambahi/domain/schemas/fields';
import {z} from 'zod';
import {saveKnownDevice} from './operations/accounts/allowances.js';
import {findEligibleUser} from './operations/accounts/codes.js';
import {createContext} from './operations/context.js';
import {createProductionRuntime} from './production.js';

const argumentsSchema = z.tuple([
  emailField,
  z
    .string()
    .toUpperCase()
    .regex(/^[0-9A-F]{4}(-[0-9A-F]{4}){3}$/),
]);

const {success, data} = argumentsSchema.safeParse(process.argv.slice(2));
if (!success) {
  process.stderr.write(
    'Usage: npm run allow-device -- name@example.com 0A1B-2C3D-4E5F-6071\n',
  );
  process.exit(1);
}

const [email, deviceId] = data;
const runtime = await createProductionRuntime();
const context = createContext(runtime.parts);
try {
  const user = await findEligibleUser(context, email);
  if (user) {
    await saveKnownDevice(context, {userId: user.id, deviceId});
    context.logger.info(`Allowed deviceId=${deviceId} for userId=${user.id}`);
  } else {
    context.logger.error(`No active member or owner has email=${email}`);
    process.exitCode = 1;
  }
} finally {
  await runtime.stop();
}
