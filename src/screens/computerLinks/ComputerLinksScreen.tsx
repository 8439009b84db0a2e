import { useTranslation } from 'react-i18next';

import { Banner, EmptyState, ScrollScreen, SectionHeader, Text } from '../../components';
import { BackHeader } from '../../components/app/BackHeader';
import { useServices } from '../../services/ServicesContext';
import { useAppSelector } from '../../store/hooks';
import { selectBrowserLinks } from '../../store/notifications/notificationSelectors';
import { BrowserLinkCard } from './BrowserLinkCard';
import { LinkCodeForm } from './LinkCodeForm';
import { PageAddressCard } from './PageAddressCard';
import { useLinkRefresh } from './useLinkRequest';

function LinkList() {
  const { t } = useTranslation();
  const links = useAppSelector(selectBrowserLinks);
  const { isError, refetch } = useLinkRefresh();
  return (
    <>
      {links.length > 0 && <SectionHeader title={t('computer.listTitle')} />}
      {links.map((link) => (
        <BrowserLinkCard key={link.id} link={link} />
      ))}
      {isError && (
        <Banner
          variant="offline"
          message={t('computer.listFailed')}
          action={{ label: t('common.actions.retry'), onPress: () => void refetch() }}
        />
      )}
    </>
  );
}

function LinkSteps({ pageUrl }: { pageUrl: string }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('computer.linkTitle')} />
      <Text className="px-1">{t('computer.openPageStep')}</Text>
      <PageAddressCard pageUrl={pageUrl} />
      <Text className="px-1">{t('computer.typeCodeStep')}</Text>
      <LinkCodeForm />
      <Text variant="detail" className="px-1">
        {t('computer.privacy')}
      </Text>
    </>
  );
}

export function ComputerLinksScreen() {
  const { t } = useTranslation();
  const { cloud } = useServices().device;
  return (
    <ScrollScreen header={<BackHeader title={t('computer.title')} />}>
      {cloud ? (
        <>
          <LinkSteps pageUrl={cloud.browserPageUrl} />
          <LinkList />
        </>
      ) : (
        <EmptyState
          variant="unavailable"
          title={t('computer.unavailableTitle')}
          message={t('computer.unavailableMessage')}
        />
      )}
    </ScrollScreen>
  );
}
