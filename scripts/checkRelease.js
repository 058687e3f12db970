// Gradle and Xcode run this before they make a release.
import {readJson} from './run.js';

const {serverUrl} = readJson(process.argv[2] ?? 'app.json');

if (!/^https:\/\/[^\s/]+$/.test(serverUrl)) {
  console.error(
    `error: serverUrl in app.json is ${JSON.stringify(serverUrl)}. A release needs ` +
      'an HTTPS address with no path, such as https://pegboard.example.org',
  );
  process.exitCode = 1;
}
