import {Refusal} from '@kaambahi/domain/refusals/index';
import {
  consumeAllowance,
  resetPasswordAttempts,
  SIGNED_IN_ALLOWANCE,
} from '../accounts/allowances.js';
import {runInTransaction} from '../context.js';
import {signOutOtherDevices} from './devices.js';

/** Call it outside a transaction, so that no connection is held while hashing. */
export async function changePassword(context, {currentPassword, newPassword}) {
  const {store, session, passwordHasher} = context;
  const user = await store.users.find(session.userId);
  if (!user.passwordHash) {
    throw new Refusal('password_not_set');
  }
  const requester = {email: user.email, allowance: SIGNED_IN_ALLOWANCE};
  await consumeAllowance(context, 'passwordAttempts', requester);
  if (!(await passwordHasher.verify(user.passwordHash, currentPassword))) {
    throw new Refusal('wrong_current_password');
  }
  await resetPasswordAttempts(context, requester);

  const passwordHash = await passwordHasher.hash(newPassword);
  await runInTransaction(context, async transaction => {
    await transaction.store.users.savePasswordHash(user.id, passwordHash);
    await signOutOtherDevices(transaction);
  });
}
