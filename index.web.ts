import { createBrowserAdapters } from './src/platform/browser/createBrowserAdapters';
import { startInstallation } from './src/platform/browser/installation';
import { registerApp } from './src/registerApp';

registerApp({
  ...createBrowserAdapters(window.location.origin),
  installation: startInstallation(),
});
