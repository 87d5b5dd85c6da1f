import { createPhoneAdapters } from '../src/platform/phone/createPhoneAdapters';
import { registerApp } from '../src/registerApp';
import { DEV_API_URL } from './panel/devApiUrl';
import { DevPanel } from './panel/DevPanel';

registerApp(createPhoneAdapters(DEV_API_URL), DevPanel);
