import { createPhoneAdapters } from './src/platform/phone/createPhoneAdapters';
import { registerApp } from './src/registerApp';

registerApp(createPhoneAdapters(process.env.EXPO_PUBLIC_API_URL ?? ''));
