const en = {
  pageTitle: 'Kajet on your computer',
  language: 'Language',
  connecting: 'Connecting…',
  codeLabel: 'Type this code on your phone',
  codeValidity: (time: string) => `Works once, for another ${time}`,
  stepsTitle: 'How to link',
  steps: [
    'Open Kajet on your phone and go to Settings.',
    'Choose “On your computer” and type the code.',
    'Keep this tab open. New grades and messages will appear here.',
  ],
  endings: {
    codeExpired: {
      title: 'Code expired',
      text: 'A code works for ten minutes.',
      action: 'Show a new code',
    },
    unlinked: {
      title: 'Unlinked',
      text: 'This computer no longer gets your notifications, and the list is cleared.',
      action: 'Link again',
    },
    failed: {
      title: 'Can’t connect',
      text: 'Check your internet connection.',
      action: 'Try again',
    },
  },
  linkedLabel: 'Keep this tab open to get notifications',
  linked: 'Linked',
  temporaryLink: (time: string) =>
    `The link ends when you close or reload this tab, or at ${time}. If this is your own computer, mark it so on your phone.`,
  ownComputer: 'This is your own computer. It stays linked until you unlink it.',
  unlink: 'Unlink',
  offline: 'You’re offline. The page will reconnect by itself.',
  permissions: {
    default: 'Allow notifications to see them while you use other windows.',
    denied:
      'Your browser blocks notifications, so they appear only in the list here. Allow them in the site settings next to the address bar.',
    unsupported: 'This browser can’t show notifications, so they appear only in the list here.',
  },
  allow: 'Allow notifications',
  listTitle: 'Notifications',
  emptyTitle: 'Nothing new yet',
  emptyText: 'When your phone finds something new in the e-journal, it shows up here.',
  privacy: 'Your phone encrypts each notification, so only this browser can read it.',
  unofficial: 'Kajet is unofficial and is not made by the e-journal providers.',
};

export type Texts = typeof en;

const pl: Texts = {
  pageTitle: 'Kajet na komputerze',
  language: 'Język',
  connecting: 'Łączenie…',
  codeLabel: 'Wpisz ten kod w telefonie',
  codeValidity: (time) => `Kod jest jednorazowy i wygaśnie za ${time}`,
  stepsTitle: 'Jak połączyć',
  steps: [
    'Otwórz Kajet w telefonie i przejdź do Ustawień.',
    'Wybierz „Na komputerze” i wpisz kod.',
    'Zostaw tę kartę otwartą. Pojawią się tu nowe oceny i wiadomości.',
  ],
  endings: {
    codeExpired: {
      title: 'Kod wygasł',
      text: 'Kod jest ważny przez dziesięć minut.',
      action: 'Pokaż nowy kod',
    },
    unlinked: {
      title: 'Odłączono',
      text: 'Ten komputer nie dostaje już Twoich powiadomień, a lista została wyczyszczona.',
      action: 'Połącz ponownie',
    },
    failed: {
      title: 'Brak połączenia',
      text: 'Sprawdź połączenie z internetem.',
      action: 'Spróbuj ponownie',
    },
  },
  linkedLabel: 'Zostaw tę kartę otwartą, aby dostawać powiadomienia',
  linked: 'Połączono',
  temporaryLink: (time) =>
    `Połączenie zakończy się po zamknięciu lub odświeżeniu karty, najpóźniej o ${time}. Jeśli to Twój komputer, zaznacz to w telefonie.`,
  ownComputer: 'To Twój komputer. Pozostanie połączony, dopóki go nie odłączysz.',
  unlink: 'Odłącz',
  offline: 'Jesteś offline. Strona sama połączy się ponownie.',
  permissions: {
    default: 'Zezwól na powiadomienia, aby widzieć je także podczas pracy w innych oknach.',
    denied:
      'Przeglądarka blokuje powiadomienia, więc zobaczysz je tylko na liście. Zezwól na nie w ustawieniach witryny obok paska adresu.',
    unsupported: 'Ta przeglądarka nie wyświetla powiadomień, więc zobaczysz je tylko na liście.',
  },
  allow: 'Zezwól na powiadomienia',
  listTitle: 'Powiadomienia',
  emptyTitle: 'Na razie nic nowego',
  emptyText: 'Gdy telefon znajdzie coś nowego w dzienniku, zobaczysz to tutaj.',
  privacy: 'Telefon szyfruje każde powiadomienie, więc odczyta je tylko ta przeglądarka.',
  unofficial: 'Kajet to nieoficjalna aplikacja, niezwiązana z dostawcami dzienników.',
};

export const TRANSLATIONS = { pl, en };

export type Language = keyof typeof TRANSLATIONS;

/** The choice is kept in the address, so that a shared computer stores nothing. */
export function getInitialLanguage(): Language {
  const language = new URLSearchParams(location.search).get('lang') ?? navigator.language;
  return language.startsWith('pl') ? 'pl' : 'en';
}

export function formatTime(time: number, language: Language, options?: Intl.DateTimeFormatOptions) {
  const clockOptions = { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' } as const;
  return new Date(time).toLocaleString(language, { ...clockOptions, ...options });
}
