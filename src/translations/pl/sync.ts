import type { sync as english } from '../en/sync';
import type { PolishTranslation } from '../polishTranslation';

export const sync: PolishTranslation<typeof english> = {
  syncing: 'Synchronizacja',
  signInAgain: 'Zaloguj się ponownie',
  openSite: 'Otwórz stronę',
  linkFailed: 'Nie udało się otworzyć linku.',
  banners: {
    offline: 'Brak internetu.',
    error: 'Synchronizacja wciąż się nie udaje.',
    needsRelogin: 'Sesja wygasła, więc dane się nie odświeżają.',
    lastSyncedToday: 'Dane z godz. {{time}}.',
    lastSynced: 'Ostatnie dane: {{time}}.',
    outdated: 'Nie udało się odświeżyć tych danych. Mogą być nieaktualne.',
    unreadable: 'Części danych z e-dziennika nie udało się odczytać.',
  },
  stopped: {
    message:
      'Ten profil się nie synchronizuje: nauka w tej szkole się zakończyła albo synchronizację wyłączono. Dane są nadal dostępne.',
    resume: 'Wznów synchronizację',
    notListed: 'Tego ucznia nie ma już w e-dzienniku.',
    offer: 'Koniec nauki? Wyłącz synchronizację',
  },
  placeholders: {
    offline: 'Te dane nie zostały jeszcze pobrane. Połącz się z internetem.',
    needsRelogin: 'Zaloguj się ponownie, aby pobrać te dane.',
    notEnrolled: 'Tych danych nie pobrano przed zakończeniem synchronizacji.',
    notOffered: 'Szkoła nie udostępnia tej funkcji na Twoim koncie.',
    notPublishedTitle: 'Plan nie został opublikowany',
    notPublished: 'Szkoła nie opublikowała planu lekcji na ten tydzień.',
    checkAgain: 'Sprawdź ponownie',
  },
  failures: {
    invalidLogin: 'E-dziennik odrzucił logowanie.',
    actionRequired: 'Najpierw zaloguj się na stronie e-dziennika.',
    unsupportedAccount: 'Kajet działa tylko z kontami rodziców i uczniów.',
    unreachable: 'E-dziennik nie odpowiada.',
    maintenance: 'W e-dzienniku trwa przerwa techniczna.',
    notOffered: 'Szkoła nie udostępnia tej funkcji na Twoim koncie.',
    notPublished: 'Szkoła jeszcze tego nie opublikowała.',
    paidTier: 'Dostawca udostępnia tę funkcję tylko w płatnej wersji.',
    malformedResponse: 'E-dziennik przesłał dane, których Kajet nie potrafi odczytać.',
    responseTooLarge: 'E-dziennik przesłał zbyt dużo danych.',
    rejected: 'E-dziennik odrzucił żądanie.',
    serverError: 'E-dziennik zgłosił błąd.',
  },
  startup: {
    title: 'Nie udało się otworzyć danych',
    message: 'Nic nie zostało zmienione ani usunięte. Spróbuj ponownie lub zrestartuj telefon.',
  },
  crash: {
    title: 'Coś poszło nie tak',
    message: 'Twoje dane są bezpieczne. Zacznij od ekranu startowego.',
    action: 'Zacznij od nowa',
  },
};
