import type { settings as english } from '../en/settings';
import type { PolishTranslation } from '../polishTranslation';

export const settings: PolishTranslation<typeof english> = {
  title: 'Ustawienia',
  saveFailed: 'Nie udało się zapisać ustawienia. Zwolnij miejsce w telefonie.',
  sections: {
    notifications: 'Powiadomienia',
    timetable: 'Plan lekcji',
    appearance: 'Wygląd',
    data: 'Dane',
    sharing: 'Udostępnianie klasie',
  },
  someNotifyTypes: '{{enabledCount}} z {{totalCount}}',
  nightSilence: {
    title: 'Cisza nocna',
    hours: 'Od – do',
    message: 'W tych godzinach powiadomienia przychodzą bez dźwięku.',
    silenceFrom: 'Od',
    silenceTo: 'Do',
    equalTimes: 'Początek i koniec muszą się różnić.',
  },
  luckyNumber: {
    title: 'Szczęśliwy numerek',
    onlyOwnNumber: { student: 'Tylko mój numer', parent: 'Tylko numer dziecka' },
    otherProfile: 'Niedostępne w tym e-dzienniku. Zmienisz to w innym profilu: {{name}}.',
    noRegisterNumber: 'Najpierw wpisz numer w dzienniku w sekcji Profile.',
  },
  computer: {
    title: 'Na komputerze',
    linkedCount_one: '{{count}} połączony',
    linkedCount_few: '{{count}} połączone',
    linkedCount_many: '{{count}} połączonych',
    linkedCount_other: '{{count}} połączonego',
  },
  widgetProfile: {
    title: 'Profil w widżecie',
    message: 'Widżet na ekranie głównym pokazuje lekcje z tego profilu.',
  },
  theme: { title: 'Motyw', system: 'Systemowy', light: 'Jasny', dark: 'Ciemny' },
  language: { title: 'Język', system: 'Systemowy', pl: 'Polski', en: 'English' },
  sync: {
    title: 'Synchronizacja',
    message: 'W tle telefon może synchronizować dane rzadziej, aby oszczędzać baterię.',
    intervals: {
      minutes30: 'Co 30 minut',
      minutes60: 'Co godzinę',
      minutes120: 'Co 2 godziny',
      manual: 'Ręcznie',
    },
    manualDetail: 'Tylko po uruchomieniu Kajetu lub przeciągnięciu w dół',
  },
  profiles: 'Profile',
  bellOffset: {
    title: 'Korekta dzwonka',
    seconds: '{{offset}} s',
    onTime: 'Dzwonek dzwoni punktualnie',
    late: 'Dzwonek dzwoni później niż w planie',
    early: 'Dzwonek dzwoni wcześniej niż w planie',
    field: 'Korekta w sekundach',
    hint: 'Od −300 do 300 sekund. O tyle przesunie się odliczanie do każdego dzwonka.',
    invalid: 'Wpisz liczbę całkowitą od −300 do 300.',
    decrease: 'O sekundę wcześniej',
    increase: 'O sekundę później',
    measureTitle: 'Ustaw w szkole',
    measureMessage: 'Dotknij, gdy usłyszysz dzwonek, a Kajet sam obliczy korektę.',
    measure: 'Dzwonek właśnie dzwoni',
    measured: 'Zapisano. Korekta wynosi teraz {{offset}} s.',
    noBell: 'O tej porze (±5 minut) nie ma w planie dzwonka, więc korekta się nie zmieniła.',
  },
  about: {
    title: 'O aplikacji',
    version: 'Wersja {{version}}',
    trademarks: 'Nazwy e-dzienników należą do ich właścicieli.',
    privacyTitle: 'Prywatność',
    privacy: {
      login: {
        title: 'Dane logowania',
        detail: 'Są zaszyfrowane w tym telefonie i trafiają tylko do Twojego e-dziennika.',
      },
      journal: {
        title: 'Oceny i wiadomości',
        detail:
          'Pochodzą prosto z e-dziennika i są zapisane w tym telefonie. Znikają z niego po usunięciu profilu.',
      },
      sharing: {
        title: 'Udostępnianie klasie',
        detail:
          'Aby pobrać wydarzenia klasowe, Kajet loguje się anonimowo do Google Firebase i wysyła kod klasy. Udostępnione wydarzenie jest tam zapisane z Twoim imieniem i inicjałem nazwiska. Nie jest prywatne: odczyta je każdy, kto ustali ten kod.',
      },
      computer: {
        title: 'Powiadomienia na komputerze',
        detail:
          'Jeśli połączysz przeglądarkę, powiadomienia przechodzą przez Firebase zaszyfrowane dla tej przeglądarki i są usuwane po siedmiu dniach.',
      },
      tracking: { title: 'Bez śledzenia', detail: 'Kajet nie ma reklam ani analityki.' },
    },
  },
  licences: {
    title: 'Licencje open source',
    message: 'Kajet korzysta z tych bibliotek, kroju pisma i ikon.',
  },
};
