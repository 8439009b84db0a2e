export const FUNCTIONS_REGION = 'europe-central2';

/** The ports of `firebase.json`. */
export const EMULATOR_PORTS = { auth: 9099, firestore: 8080, functions: 5001 } as const;

interface FirebaseConfig {
  apiKey: string;
  projectId: string;
}

export interface FirebaseProject {
  config: FirebaseConfig;
  /** The host of the Firebase emulators, such as `127.0.0.1`; absent for a deployed project. */
  emulatorHost?: string;
}

export function getFunctionUrl(
  { config: { projectId }, emulatorHost }: FirebaseProject,
  functionName: string,
): string {
  const baseUrl = emulatorHost
    ? `http://${emulatorHost}:${EMULATOR_PORTS.functions}/${projectId}/${FUNCTIONS_REGION}`
    : `https://${FUNCTIONS_REGION}-${projectId}.cloudfunctions.net`;
  return `${baseUrl}/${functionName}`;
}

export function getBrowserPageUrl(project: FirebaseProject): string {
  return getFunctionUrl(project, 'computer');
}
