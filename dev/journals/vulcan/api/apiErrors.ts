const STATUS_MESSAGES: Record<number, string> = {
  [-1]: 'Internal Server Error (NullReferenceException)',
  0: 'OK',
  100: 'Użytkownik nie jest uprawniony do przeglądania żądanych danych',
  101: 'Żądanie nie zostało prawidłowo związane z oczekiwanym typem',
  102: 'Brakuje nagłówka',
  103: 'Nieprawidłowy nagłówek',
  104: 'Nie rozpoznano jednostki sprawozdawczej',
  105: 'Podany czas jest nieprawidłowy',
  108: 'Certyfikat nie jest autoryzowany',
  111: 'EDUVULCAN_PREMIUM',
  154: 'Nie znaleziono certyfikatu',
  200: 'Nie znaleziono encji',
  201: 'Token został już wykorzystany',
  202: 'Nieprawidłowy token',
  203: 'Nieprawidłowy PIN',
  204: 'Token wygasł',
  205: 'Urządzenie jest już zarejestrowane',
  206: 'Nieprawidłowa wartość parametru',
  214: 'Naruszenie ograniczenia',
};

interface StatusDetails {
  message?: string;
  httpStatus?: number;
  envelope?: object;
}

/** Ends a request with an envelope whose `Status.Code` is `code`. */
export class StatusError extends Error {
  constructor(
    readonly code: number,
    readonly details: StatusDetails = {},
  ) {
    super(details.message ?? STATUS_MESSAGES[code] ?? `Status ${code}`);
  }
}

/** Ends a request with the HTTP 404 body of ASP.NET Web API; `message` is its `MessageDetail`. */
export class RouteNotFoundError extends Error {}

export function createUnknownPathError(): RouteNotFoundError {
  return new RouteNotFoundError("No type was found that matches the controller named 'mobile'.");
}

export function createMissingParameterError(): RouteNotFoundError {
  return new RouteNotFoundError(
    "No action was found on the controller 'UnifiedSchool' that matches the request.",
  );
}
