import { Icon } from './Icon';
import type { ReceivedNotification } from './pageState';
import { formatTime, TRANSLATIONS, type Language } from './translations';

interface NotificationListProps {
  notifications: ReceivedNotification[];
  language: Language;
}

export function NotificationList({ notifications, language }: NotificationListProps) {
  const texts = TRANSLATIONS[language];
  return (
    <section aria-live="polite">
      <h2>{texts.listTitle}</h2>
      {notifications.length === 0 ? (
        <div className="card empty">
          <div className="sheet" />
          <h3>{texts.emptyTitle}</h3>
          <p>{texts.emptyText}</p>
        </div>
      ) : (
        <ul className="card">
          {notifications.map(({ id, title, body, receivedAt }) => (
            <li key={id}>
              <span className="tile">
                <Icon name="bell" />
              </span>
              <div className="rowText">
                <h3>{title}</h3>
                <p>{body}</p>
              </div>
              <time dateTime={new Date(receivedAt).toISOString()}>
                {formatTime(receivedAt, language, { weekday: 'short' })}
              </time>
            </li>
          ))}
        </ul>
      )}
    </section>
  );
}
