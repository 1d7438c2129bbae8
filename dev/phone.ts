import { execa } from 'execa';

import { MOBILE_DIRECTORY } from './expo';
import { getLanApiUrl } from './lan-address';

const apiUrl = process.env.EXPO_PUBLIC_API_URL || getLanApiUrl();
console.log(`The app will use the API at ${apiUrl}.`);

const { exitCode } = await execa('expo', ['start', '--dev-client', ...process.argv.slice(2)], {
  cwd: MOBILE_DIRECTORY,
  preferLocal: true,
  stdio: 'inherit',
  reject: false,
  env: { EXPO_PUBLIC_API_URL: apiUrl },
});
process.exitCode = exitCode;
