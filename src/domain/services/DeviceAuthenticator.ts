export type DeviceAuthenticator = object;
