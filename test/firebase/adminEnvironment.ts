import { EMULATOR_PORTS } from '../../src/platform/cloud/firebaseProject';
import { EMULATOR_PROJECT } from './emulators';

// The Admin SDK reads these on import. With them it can reach only the emulator.
process.env.FIRESTORE_EMULATOR_HOST = `${EMULATOR_PROJECT.emulatorHost}:${EMULATOR_PORTS.firestore}`;
process.env.GCLOUD_PROJECT = EMULATOR_PROJECT.config.projectId;
process.env.METADATA_SERVER_DETECTION = 'none';
