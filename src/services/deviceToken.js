import {v4 as uuidv4} from 'uuid';

const STORAGE_KEY = 'deviceToken';

/**
 * Returns the random value by which the server recognises this installation and gives it its
 * own sign-in attempts. It grants no access and names nobody, so it survives a sign-out.
 */
export async function getDeviceToken(storage) {
  try {
    let token = await storage.getItem(STORAGE_KEY);
    if (!token) {
      token = uuidv4();
      await storage.setItem(STORAGE_KEY, token);
    }
    return token;
  } catch {
    // A storage failure must not prevent signing in.
    return undefined;
  }
}
