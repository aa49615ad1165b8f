// Usage: node scripts/checkPhoneEnv.js <env file> <Debug|Release>
// Run by the Gradle and Xcode builds, because react-native-config builds an app
// with no server address when its file is missing.
import {existsSync, readFileSync} from 'node:fs';
import {parseEnv} from 'node:util';

function findProblem(envPath, configuration) {
  if (!existsSync(envPath)) {
    return `${envPath} does not exist. Copy .env.phone.example and set API_URL.`;
  }
  const {API_URL = ''} = parseEnv(readFileSync(envPath, 'utf8'));
  const prefixes =
    configuration === 'Debug' ? ['http://', 'https://'] : ['https://'];
  if (
    !URL.canParse(API_URL) ||
    !prefixes.some(prefix => API_URL.startsWith(prefix))
  ) {
    return `API_URL in ${envPath} is "${API_URL}". A ${configuration} build requires a URL that starts with ${prefixes.join(' or ')}`;
  }
  return null;
}

const problem = findProblem(...process.argv.slice(2));
if (problem) {
  console.error(`error: ${problem}`);
  process.exitCode = 1;
}
