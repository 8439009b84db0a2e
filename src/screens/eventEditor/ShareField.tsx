import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { RowGroup, SwitchRow, Text } from '../../components';
import { useSharingProblem } from '../../components/events/useSharingProblem';
import type { EventShare } from '../../domain/model';
import type { EventForm } from './useEventForm';

export function ShareField({ form, share }: { form: EventForm; share: EventShare | null }) {
  const { t } = useTranslation();
  const { field } = useController({
    control: form.control,
    name: 'isShared',
    rules: { deps: 'date' },
  });
  const problem = useSharingProblem() ?? (share ? null : 'classUnknown');

  return (
    <>
      <RowGroup>
        <SwitchRow
          icon="groups"
          tint="purple"
          title={t('agenda.editor.share')}
          detail={
            share && !problem
              ? t('agenda.editor.shareAudience', {
                  className: share.className,
                  name: share.authorName,
                })
              : null
          }
          value={field.value}
          // An event that is already shared can always be unshared.
          isDisabled={problem !== null && !field.value}
          onChange={field.onChange}
        />
      </RowGroup>
      <Text variant="detail" className="-mt-1 px-4">
        {problem ? t(`agenda.sharingUnavailable.${problem}`) : t('agenda.editor.sharePrivacy')}
      </Text>
    </>
  );
}
