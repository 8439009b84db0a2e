import { CODE_LIFETIME_MS } from '../src/lifetimes';
import { usePolledValue } from './hooks';
import type { LinkState } from './pageState';
import { formatTime, TRANSLATIONS, type Language, type Texts } from './translations';

function CodeCountdown({ expiresAt, texts }: { expiresAt: number; texts: Texts }) {
  const remainingMs = Math.max(0, expiresAt - usePolledValue(Date.now));
  const remainingTime = new Date(remainingMs).toLocaleTimeString('en', {
    minute: '2-digit',
    second: '2-digit',
    timeZone: 'UTC',
  });
  return (
    <div aria-live="off">
      <progress max={CODE_LIFETIME_MS} value={remainingMs} aria-hidden="true" />
      <p role="timer">{texts.codeValidity(remainingTime)}</p>
    </div>
  );
}

interface HeroProps {
  state: LinkState;
  language: Language;
  onUnlink(): void;
}

function HeroContent({ state, language, onUnlink }: HeroProps) {
  const texts = TRANSLATIONS[language];
  switch (state.status) {
    case 'connecting':
      return (
        <>
          <p>{texts.connecting}</p>
          <div className="skeleton" />
        </>
      );
    case 'waiting':
      return (
        <>
          <p>{texts.codeLabel}</p>
          <code translate={false}>{`${state.code.slice(0, 4)} ${state.code.slice(4)}`}</code>
          <CodeCountdown expiresAt={state.expiresAt} texts={texts} />
        </>
      );
    case 'linked':
      return (
        <>
          <p>{texts.linkedLabel}</p>
          <h2>{texts.linked}</h2>
          <p>
            {state.expiresAt === null
              ? texts.ownComputer
              : texts.temporaryLink(formatTime(state.expiresAt, language))}
          </p>
          <button className="button outlined" onClick={onUnlink}>
            {texts.unlink}
          </button>
        </>
      );
    default: {
      const { title, text, action } = texts.endings[state.status];
      return (
        <>
          <h2>{title}</h2>
          <p>{text}</p>
          <button className="button" onClick={() => location.reload()}>
            {action}
          </button>
        </>
      );
    }
  }
}

export function Hero(props: HeroProps) {
  return (
    <section className="hero" aria-live="polite">
      <HeroContent {...props} />
    </section>
  );
}
