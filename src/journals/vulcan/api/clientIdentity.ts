export const LOGIN_METHOD_IDS = ['eduVulcan', 'vulcanToken'] as const;

export type LoginMethodId = (typeof LOGIN_METHOD_IDS)[number];

/** The server is known to accept only the names and versions of the official Android apps. */
export const CLIENT_IDENTITY = {
  operatingSystem: 'Android',
  userAgent: 'Dart/3.11 (dart:io)',
  /** The name in the account's list of devices. */
  deviceModel: 'Kajet',
  apps: {
    eduVulcan: { name: 'DzienniczekPlus 3.0', version: '26.06.02 (G)', versionCode: '998' },
    vulcanToken: { name: 'DzienniczekPlus 2.0', version: '26.07.00 (G)', versionCode: '988' },
  },
} as const;
