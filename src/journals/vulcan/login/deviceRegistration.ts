import { noop } from 'es-toolkit';

import type { Student } from '../../../domain/model';
import type { Secrets } from '../../journalAdapter';
import { JournalError } from '../../journalError';
import { createApiClient, type ApiClient, type ApiDependencies } from '../api/apiClient';
import { CLIENT_IDENTITY, type LoginMethodId } from '../api/clientIdentity';
import { STATUS_CODES, type ApiResponse } from '../api/response';
import { createThumbprint } from '../api/signature';
import type { PupilRow } from '../resources/pupils';
import { createStudentDirectory } from '../studentDirectory';
import { toSecrets } from './credentials';

interface Registration {
  loginMethodId: LoginMethodId;
  path: string;
  /** For each tenant, the fields that prove access to it. */
  tenants: { tenantUrl: string; proof: Record<string, unknown> }[];
  accountHolderName: string | null;
  createRefusalError: (response: ApiResponse) => JournalError;
}

const ACCEPTED_CODES: number[] = [STATUS_CODES.success, STATUS_CODES.alreadyRegistered];

export function createNoStudentError(): JournalError {
  return new JournalError('unsupportedAccount', 'The account has no pupil', {
    userMessage: {
      pl: 'Do tego konta nie jest przypisany żaden uczeń. Dodaj ucznia na stronie e-dziennika i spróbuj ponownie.',
      en: 'No student is linked to this account. Add one on the e-journal’s website and try again.',
    },
  });
}

/** Waits for every tenant, and then rejects with the first failure. */
async function waitForAllTenants(requests: Promise<unknown>[]): Promise<void> {
  await Promise.allSettled(requests);
  await Promise.all(requests);
}

export function unregisterDevice(apiClient: ApiClient, tenantUrls: string[]): Promise<void> {
  return waitForAllTenants(
    tenantUrls.map((baseUrl) =>
      apiClient.fetchPayload({ method: 'DELETE', baseUrl, path: 'mobile/register' }),
    ),
  );
}

/** Registers a new key in each tenant, without a retry, and lists the pupils that it can read. */
export async function registerDevice(
  dependencies: ApiDependencies,
  { loginMethodId, path, tenants, accountHolderName, createRefusalError }: Registration,
): Promise<{ rows: PupilRow[]; students: Student[]; secrets: Secrets }> {
  const { cryptography } = dependencies;
  const { publicKeyPem, privateKeyPem } = await cryptography.generateRsaKeyPair();
  const deviceKey = { thumbprint: createThumbprint(cryptography, publicKeyPem), privateKeyPem };
  const apiClient = createApiClient(dependencies, loginMethodId, deviceKey);
  const device = {
    OS: CLIENT_IDENTITY.operatingSystem,
    DeviceModel: CLIENT_IDENTITY.deviceModel,
    Certificate: publicKeyPem.replace(/-----[A-Z ]+-----|\s/g, ''),
    CertificateType: 'RSA_PEM',
    CertificateThumbprint: deviceKey.thumbprint,
    SelfIdentifier: cryptography.createUuid(),
  };
  const registeredUrls: string[] = [];

  try {
    await waitForAllTenants(
      tenants.map(async ({ tenantUrl, proof }) => {
        const response = await apiClient.fetchResponse({
          method: 'POST',
          baseUrl: tenantUrl,
          path,
          payload: { ...device, ...proof },
        });
        if (!ACCEPTED_CODES.includes(response.Status.Code)) throw createRefusalError(response);
        registeredUrls.push(tenantUrl);
      }),
    );
    const tenantUrls = tenants.map(({ tenantUrl }) => tenantUrl);
    const credentials = { loginMethodId, ...deviceKey, tenantUrls, accountHolderName };
    const pupils = await createStudentDirectory(apiClient, credentials).fetchAllPupils();
    if (pupils.students.length === 0) throw createNoStudentError();
    return { ...pupils, secrets: toSecrets(credentials) };
  } catch (error) {
    // The key is discarded, so its device must not stay in the account's list.
    await unregisterDevice(apiClient, registeredUrls).catch(noop);
    throw error;
  }
}
