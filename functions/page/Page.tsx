import { useEffect, useState } from 'preact/hooks';

import type { FirebaseProject } from '../../src/platform/cloud/firebaseProject';
import { Hero } from './Hero';
import { useLinkSession } from './hooks';
import { Icon } from './Icon';
import { NotificationList } from './NotificationList';
import { PermissionBanner } from './PermissionBanner';
import { getInitialLanguage, TRANSLATIONS, type Language, type Texts } from './translations';

const LANGUAGES: { code: Language; name: string }[] = [
  { code: 'pl', name: 'Polski' },
  { code: 'en', name: 'English' },
];

function LinkSteps({ texts }: { texts: Texts }) {
  return (
    <section>
      <h2>{texts.stepsTitle}</h2>
      <ol className="card">
        {texts.steps.map((step, index) => (
          <li key={step}>
            <span className="tile" aria-hidden="true">
              {index + 1}
            </span>
            {step}
          </li>
        ))}
      </ol>
    </section>
  );
}

export function Page({ project, iconUrl }: { project: FirebaseProject; iconUrl?: string }) {
  const { state, notifications, isOffline, unlink } = useLinkSession(project);
  const [language, setLanguage] = useState(getInitialLanguage);
  const texts = TRANSLATIONS[language];

  useEffect(() => {
    document.documentElement.lang = language;
    document.title = TRANSLATIONS[language].pageTitle;
  }, [language]);

  function selectLanguage(code: Language): void {
    history.replaceState(null, '', `?lang=${code}`);
    setLanguage(code);
  }

  return (
    <>
      <header>
        <img src={iconUrl} alt="" />
        <h1>{texts.pageTitle}</h1>
        <div className="segments" role="group" aria-label={texts.language}>
          {LANGUAGES.map(({ code, name }) => (
            <button
              key={code}
              lang={code}
              aria-pressed={code === language}
              onClick={() => selectLanguage(code)}
            >
              {name}
            </button>
          ))}
        </div>
      </header>
      <main>
        {isOffline && (
          <div className="banner" role="status">
            <Icon name="warning" />
            <p>{texts.offline}</p>
          </div>
        )}
        <Hero state={state} language={language} onUnlink={unlink} />
        {state.status === 'linked' ? (
          <>
            <PermissionBanner texts={texts} />
            <NotificationList notifications={notifications} language={language} />
          </>
        ) : (
          <LinkSteps texts={texts} />
        )}
      </main>
      <footer>
        <p>
          <Icon name="lock" /> {texts.privacy}
        </p>
        <p>{texts.unofficial}</p>
      </footer>
    </>
  );
}
