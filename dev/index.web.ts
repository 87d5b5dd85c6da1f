import { createBrowserAdapters } from '../src/platform/browser/createBrowserAdapters';
import { registerApp } from '../src/registerApp';
import { DEV_API_URL } from './panel/devApiUrl';
import { DevPanel } from './panel/DevPanel';

registerApp(createBrowserAdapters(DEV_API_URL), DevPanel);
