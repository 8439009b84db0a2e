import type { DemoSubject } from './demoSchool';
import type { STAFF } from './staff';

type CatalogEntry = [name: string, teacher: keyof typeof STAFF, room: string];

/** Keyed by the subject's short name. */
export const SUBJECT_CATALOG = {
  pol: ['Język polski', 'mazur', '18'],
  mat: ['Matematyka', 'nowak', '24'],
  ang: ['Język angielski', 'sikora', '16'],
  niem: ['Język niemiecki', 'baran', '9'],
  hist: ['Historia', 'zajac', '13'],
  biol: ['Biologia', 'wojcik', '8'],
  przyr: ['Przyroda', 'wojcik', '8'],
  chem: ['Chemia', 'lis', '22'],
  fiz: ['Fizyka', 'duda', '21'],
  geo: ['Geografia', 'pawlak', '20'],
  inf: ['Informatyka', 'sowa', '11'],
  tech: ['Technika', 'sowa', '12'],
  wf: ['Wychowanie fizyczne', 'krol', 'Hala'],
  muz: ['Muzyka', 'wrobel', '5'],
  plast: ['Plastyka', 'wrobel', '6'],
  rel: ['Religia', 'bak', '14'],
  etyka: ['Etyka', 'zajac', '13'],
  wych: ['Zajęcia z wychowawcą', 'nowak', '24'],
  ew: ['Edukacja wczesnoszkolna', 'kaczmarek', '3'],
} satisfies Record<string, CatalogEntry>;

export type SubjectKey = keyof typeof SUBJECT_CATALOG;

interface Syllabus {
  topics: string[];
  assignments: string[];
}

/** Only these subjects have tests and homework. */
// prettier-ignore
const SYLLABUSES: Record<string, Syllabus> = {
  pol: {
    topics: ['Części mowy', 'Znajomość lektury', 'Zdania złożone', 'Środki stylistyczne', 'Pisownia „nie”', 'Imiesłowy'],
    assignments: ['Ćwiczenia 4–7, str. 82', 'Charakterystyka bohatera', 'Plan wydarzeń lektury', 'Wiersz na pamięć', 'List do przyjaciela'],
  },
  mat: {
    topics: ['Ułamki dziesiętne', 'Procenty', 'Pola wielokątów', 'Wyrażenia algebraiczne', 'Równania', 'Potęgi'],
    assignments: ['Równania, karta pracy', 'Zadania 3–6, str. 114', 'Zadania tekstowe', 'Powtórzenie przed sprawdzianem'],
  },
  ang: {
    topics: ['Słówka, unit 4', 'Past Simple', 'Czasowniki nieregularne', 'Present Perfect', 'Stopniowanie przymiotników'],
    assignments: ['Workbook, str. 46–47', 'E-mail do kolegi z Anglii', 'Opis ilustracji', 'Słówka z lekcji do zeszytu'],
  },
  niem: {
    topics: ['Liczebniki', 'Odmiana haben i sein', 'Meine Familie', 'Godziny i plan dnia'],
    assignments: ['Ćwiczenia 2 i 3, str. 31', 'Mein Tag, 8 zdań', 'Dialog w sklepie'],
  },
  hist: {
    topics: ['Kongres wiedeński', 'Powstanie listopadowe', 'Wiosna Ludów', 'Powstanie styczniowe', 'Rewolucja przemysłowa'],
    assignments: ['Oś czasu do rozdziału', 'Praca z mapą, str. 67', 'Notatka o wybranej postaci'],
  },
  biol: {
    topics: ['Układ oddechowy', 'Skóra', 'Układ ruchu', 'Układ pokarmowy', 'Układ krążenia'],
    assignments: ['Schemat budowy serca', 'Jadłospis na jeden dzień', 'Zeszyt ćwiczeń, str. 52'],
  },
  przyr: {
    topics: ['Kierunki geograficzne', 'Składniki pogody', 'Świat organizmów', 'Plan i mapa'],
    assignments: ['Dziennik pogody', 'Plan mojego pokoju', 'Hodowla fasoli, obserwacje'],
  },
  chem: {
    topics: ['Mieszaniny', 'Budowa atomu', 'Wiązania chemiczne', 'Symbole pierwiastków', 'Równania reakcji'],
    assignments: ['Zadania 1–4, str. 98', 'Opis doświadczenia', 'Wzory sumaryczne tlenków'],
  },
  fiz: {
    topics: ['Praca, moc, energia', 'Gęstość', 'Ciśnienie i siła wyporu', 'Ruch jednostajny', 'Zasady dynamiki'],
    assignments: ['Zadania 2 i 5, str. 121', 'Wykres drogi od czasu', 'Przeliczanie jednostek'],
  },
  geo: {
    topics: ['Położenie Polski', 'Rzeki i jeziora', 'Klimat Polski', 'Województwa', 'Ludność i urbanizacja'],
    assignments: ['Mapa konturowa Polski', 'Analiza klimatogramu', 'Wybrany park narodowy'],
  },
  ew: {
    topics: ['Pisanie z pamięci', 'Dodawanie do 10', 'Czytanie krótkich zdań'],
    assignments: ['Czytanka, str. 38', 'Szlaczki i litera „k”', 'Rysunek mojej rodziny'],
  },
};

export function findSyllabus(subject: DemoSubject): Syllabus | undefined {
  return SYLLABUSES[subject.shortName];
}
