import type { computer as english } from '../en/computer';
import type { PolishTranslation } from '../polishTranslation';

export const computer: PolishTranslation<typeof english> = {
  title: 'Na komputerze',
  unavailableTitle: 'Niedostępne w tej wersji',
  unavailableMessage: 'Powiadomienia na komputerze wymagają serwera, którego ta wersja nie ma.',
  linkTitle: 'Połącz komputer',
  openPageStep: '1. Otwórz tę stronę na komputerze',
  copyAddress: 'Kopiuj adres strony',
  addressCopied: 'Skopiowano adres.',
  copyFailed: 'Nie udało się skopiować adresu.',
  typeCodeStep: '2. Wpisz wyświetlony kod',
  code: 'Kod',
  link: 'Połącz',
  linked: 'Połączono. Zostaw kartę otwartą.',
  privacy:
    'Powiadomienia przychodzą, dopóki strona jest otwarta. Telefon je szyfruje, więc odczyta je tylko ta przeglądarka.',
  listTitle: 'Połączone komputery',
  listFailed: 'Nie udało się sprawdzić, które komputery są połączone.',
  unknownBrowser: 'Przeglądarka',
  linkedAt: 'Połączono {{date}}',
  ownComputer: 'To mój komputer',
  ownComputerOn: 'Pozostanie połączony, dopóki go nie odłączysz',
  ownComputerOff: 'Połączenie wygaśnie po zamknięciu karty lub po 8 godzinach',
  unlink: 'Odłącz: {{name}}',
  unlinked: 'Odłączono komputer.',
  errors: {
    codeLength: 'Kod składa się z 8 liter i cyfr.',
    invalidCode: 'Ten kod jest błędny, wygasł lub został już użyty. Sprawdź go na komputerze.',
    tooManyAttempts: 'Zbyt wiele błędnych kodów. Spróbuj ponownie za 15 minut.',
    tooManyLinks: 'Możesz połączyć najwyżej 5 komputerów. Najpierw odłącz jeden z nich.',
    linkNotFound: 'Ten komputer nie jest już połączony.',
    unreachable:
      'Nie udało się połączyć z serwerem. Sprawdź połączenie z internetem i spróbuj ponownie.',
    signInRefused: 'Serwer odrzucił ten telefon. Spróbuj później.',
    permissionDenied: 'Serwer odrzucił to żądanie. Spróbuj później.',
  },
};
