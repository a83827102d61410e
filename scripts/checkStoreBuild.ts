// Gradle and Xcode run this before they bundle a release.
import {issuer} from '../src/model/issuer';
import {storeAddressFault} from './storeAddress';

const fault = storeAddressFault(issuer.contentUrl);
if (fault) {
  console.error(`error: ${fault}. Set contentUrl in src/model/issuer.ts.`);
  process.exitCode = 1;
}
