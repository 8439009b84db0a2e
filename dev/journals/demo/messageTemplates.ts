import type { STAFF } from './staff';

/**
 * `{student}` is the child's first name, `{date}` a school day a week after sending,
 * and `{teacher}`, `{subject}` and `{topic}` come from the sender.
 */
export interface MessageTemplate {
  /** `subjectTeacher` is the teacher of a random subject. */
  correspondent: keyof typeof STAFF | 'tutor' | 'subjectTeacher';
  subject: string;
  html: string;
  fileName?: string;
}

export interface RecentMessageTemplate extends MessageTemplate {
  ageDays: number;
  isUnread?: boolean;
}

export const RECENT_MESSAGES: RecentMessageTemplate[] = [
  {
    ageDays: 0,
    isUnread: true,
    correspondent: 'tutor',
    subject: 'Wycieczka do Wieliczki',
    html: '<p>Dzień dobry,</p><p>w załączniku przesyłam zgodę i program wycieczki do kopalni soli. Podpisaną zgodę proszę oddać <b>do {date}</b>.</p><p>Dzieci powinny mieć ze sobą:</p><ul><li>legitymację szkolną,</li><li>wygodne buty i ciepłą bluzę,</li><li>drugie śniadanie i wodę.</li></ul><p>Opis trasy: <a href="https://example.com/trasa-turystyczna">strona kopalni</a></p><p>Pozdrawiam serdecznie<br>{teacher}</p>',
    fileName: 'Zgoda na wycieczkę.pdf',
  },
  {
    ageDays: 1,
    isUnread: true,
    correspondent: 'wojcik',
    subject: 'Konkurs przyrodniczy',
    html: '{student} przechodzi do etapu rejonowego, serdecznie gratuluję!\nKolejny etap odbędzie się {date} o godz. 9:00. Materiały do powtórki przekażę w szkole.\n\nZ pozdrowieniami\n{teacher}',
  },
  {
    ageDays: 2,
    correspondent: 'secretary',
    subject: 'Opłata za obiady',
    html: '<p>Wpłaty za obiady przyjmujemy do {date}. Kwota za przyszły miesiąc wynosi <strong>168,00&nbsp;zł</strong>.</p><p>W tytule przelewu prosimy podać imię i nazwisko dziecka.</p>',
  },
  {
    ageDays: 5,
    correspondent: 'counsellor',
    subject: 'Składka',
    html: 'Szanowni Państwo,<br>składka na warsztaty integracyjne wynosi 25&nbsp;zł. Pieniądze zbiera skarbnik do {date}.<br><br>Z poważaniem<br>{teacher}<br><i>pedagog szkolny</i>',
  },
  {
    ageDays: 8,
    correspondent: 'krol',
    subject: 'Zajęcia na basenie',
    html: '<p>Od przyszłego miesiąca jedne zajęcia w tygodniu odbywają się na pływalni. Obowiązuje czepek, klapki i ręcznik. Regulamin w załączniku.</p><p>{teacher}</p>',
    fileName: 'Regulamin pływalni.pdf',
  },
  {
    ageDays: 9,
    correspondent: 'tutor',
    subject: 'Zebranie z rodzicami',
    html: '<p>Przypominam o najbliższym zebraniu. Zaczynamy o 17:30 w naszej sali.</p><ol><li>Postępy dzieci i frekwencja</li><li>Plan wyjść i wycieczek</li><li>Sprawy bieżące</li></ol><p>Do zobaczenia<br>{teacher}</p>',
  },
];

// prettier-ignore
export const GENERAL_MESSAGES: MessageTemplate[] = [
  { correspondent: 'tutor', subject: 'Wyjście do kina', html: 'Dzień dobry,\n{date} idziemy do kina. Bilet kosztuje 18 zł, wracamy około 12:30. Proszę, aby dzieci miały bilety komunikacji miejskiej.\n\n{teacher}' },
  { correspondent: 'tutor', subject: 'Zdjęcia grupowe', html: '<p>Szanowni Państwo,</p><p>{date} odwiedzi nas fotograf. Zakup zdjęć jest dobrowolny.</p><p>Pozdrawiam<br>{teacher}</p>' },
  { correspondent: 'tutor', subject: 'Rzeczy znalezione', html: 'W sali została granatowa bluza i dwa bidony. Są do odebrania na portierni. Bardzo proszę o podpisywanie rzeczy dzieci.' },
  { correspondent: 'tutor', subject: 'Podziękowanie', html: '<p>Drodzy Rodzice,</p><p>dziękuję za upieczone ciasta i pomoc przy kiermaszu. Zebraliśmy <b>1240&nbsp;zł</b>!</p><p>{teacher}</p>' },
  { correspondent: 'tutor', subject: 'Usprawiedliwianie nieobecności', html: 'Przypominam, że nieobecności usprawiedliwiamy w ciągu <u>7 dni</u> od powrotu dziecka. Wystarczy wiadomość w dzienniku.<br><br>{teacher}' },
  { correspondent: 'secretary', subject: 'Ubezpieczenie NNW', html: '<p>W załączeniu przekazujemy warunki dobrowolnego ubezpieczenia. Do polisy można przystąpić do {date}.</p>', fileName: 'Warunki ubezpieczenia.pdf' },
  { correspondent: 'secretary', subject: 'Jadłospis na przyszły tydzień', html: 'Przesyłamy jadłospis wraz z wykazem alergenów. Obiad można odwołać do godz. 8:00 danego dnia.', fileName: 'Jadłospis.pdf' },
  { correspondent: 'secretary', subject: 'Przegląd stomatologiczny', html: 'Informujemy, że {date} odbędzie się bezpłatny przegląd stomatologiczny. Dzieci bez pisemnej zgody nie będą badane.' },
  { correspondent: 'headteacher', subject: 'Próbna ewakuacja', html: '<p>Szanowni Państwo,</p><p>{date} przeprowadzimy próbną ewakuację budynku z udziałem straży pożarnej. Proszę uprzedzić o tym dzieci.</p><p>Z wyrazami szacunku<br>{teacher}<br><em>dyrektor</em></p>' },
  { correspondent: 'headteacher', subject: 'Ankieta dla rodziców', html: '<p>Zachęcam do wypełnienia <a href="https://example.com/ankieta">anonimowej ankiety</a> o zajęciach dodatkowych. Zajmie to około 5 minut.</p><p>{teacher}</p>' },
];

// prettier-ignore
export const SUBJECT_MESSAGES: MessageTemplate[] = [
  { correspondent: 'subjectTeacher', subject: 'Poprawa sprawdzianu', html: 'Zapraszam na poprawę {date} na długiej przerwie. Obowiązuje materiał z działu „{topic}”.\n\n{teacher}' },
  { correspondent: 'subjectTeacher', subject: '{topic}: materiały do powtórki', html: '<p>Dzień dobry,</p><p>przesyłam zadania powtórzeniowe. Podobne pojawią się na sprawdzianie, więc warto zrobić <b>wszystkie</b>.</p><p>{teacher}</p>', fileName: 'Powtórzenie.pdf' },
  { correspondent: 'subjectTeacher', subject: '{subject}: konsultacje', html: 'Konsultacje przenoszę wyjątkowo na {date}, godz. 14:45. Można przyjść z pytaniami albo zaliczyć zaległe prace.<br>{teacher}' },
  { correspondent: 'subjectTeacher', subject: 'Projekt w grupach', html: '<p>Zaczynamy projekt „{topic}”. Oceniam:</p><ul><li>poprawność merytoryczną,</li><li>estetykę pracy,</li><li>sposób prezentacji.</li></ul><p>Termin oddania: <strong>{date}</strong>.</p>' },
  { correspondent: 'subjectTeacher', subject: '{subject}: wyniki kartkówki', html: 'Oceny z kartkówki są już w dzienniku. Najwięcej kłopotu sprawiło ostatnie zadanie, omówimy je na najbliższej lekcji.\n{teacher}' },
  { correspondent: 'subjectTeacher', subject: 'Zeszyty do sprawdzenia', html: 'Proszę o uzupełnienie notatek i ćwiczeń do tematu „{topic}” włącznie. Zeszyty zbieram {date}.<br><br>Pozdrawiam<br>{teacher}' },
  { correspondent: 'subjectTeacher', subject: 'Zadanie dla chętnych', html: '<p>Kto chce zdobyć dodatkową ocenę, może przygotować krótką prezentację na temat „{topic}”. Pomocne materiały: <a href="https://example.com/materialy">https://example.com/materialy</a></p>' },
];

// prettier-ignore
export const SENT_MESSAGES: MessageTemplate[] = [
  { correspondent: 'tutor', subject: 'Usprawiedliwienie', html: 'Dzień dobry,\nproszę o usprawiedliwienie wczorajszej nieobecności. Powodem była wizyta u lekarza.\n\nZ poważaniem' },
  { correspondent: 'tutor', subject: 'Wcześniejsze wyjście', html: 'Dzień dobry,\n{date} {student} musi wyjść o 12:00 na wizytę u ortodonty. Proszę o zwolnienie z ostatnich zajęć.\n\nDziękuję' },
  { correspondent: 'secretary', subject: 'Odwołanie obiadu', html: 'Dzień dobry, proszę o odwołanie obiadu w dniu {date}. Dziękuję.' },
];
