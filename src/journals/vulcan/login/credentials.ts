import { z } from 'zod';

import type { Secrets } from '../../journalAdapter';
import { JournalError } from '../../journalError';
import { LOGIN_METHOD_IDS } from '../api/clientIdentity';
import { optionalTextSchema } from '../schemas/fields';

const credentialsSchema = z.object({
  loginMethodId: z.enum(LOGIN_METHOD_IDS),
  thumbprint: z.string().min(1),
  privateKeyPem: z.string().min(1),
  /** The tenants in which the key is registered. */
  tenantUrls: z
    .string()
    .min(1)
    .transform((text) => text.split(' ')),
  accountHolderName: optionalTextSchema,
});

export type Credentials = z.infer<typeof credentialsSchema>;

export function toSecrets({ tenantUrls, accountHolderName, ...values }: Credentials): Secrets {
  return {
    ...values,
    tenantUrls: tenantUrls.join(' '),
    ...(accountHolderName ? { accountHolderName } : {}),
  };
}

export function parseCredentials(secrets: Secrets): Credentials {
  const result = credentialsSchema.safeParse(secrets);
  if (!result.success) throw new JournalError('invalidLogin', 'The stored device key is missing');
  return result.data;
}
