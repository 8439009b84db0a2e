import { createHash } from 'node:crypto';

import { createClassKey } from './classKey';

const IDENTITY = { systemType: 'librus', schoolId: '12', classId: '3', startYear: 2026 };

describe('createClassKey', () => {
  it('is the lowercase hex SHA-256 of the identity', () => {
    const expected = createHash('sha256').update('["librus","12","3","2026"]').digest('hex');
    expect(createClassKey(IDENTITY)).toBe(expected);
  });

  it.each([{ systemType: 'vulcan' }, { startYear: 2027 }, { schoolId: '1', classId: '23' }])(
    'differs for %j',
    (overrides) => {
      expect(createClassKey({ ...IDENTITY, ...overrides })).not.toBe(createClassKey(IDENTITY));
    },
  );
});
