import { addDaysToDate } from '../../../src/domain/schoolTime';
import type { DemoAnnouncement, DemoLesson, DemoNote } from './demoSchool';
import type { GenerationContext } from './generationContext';
import { STAFF } from './staff';

const NOTES: Pick<DemoNote, 'kind' | 'category' | 'text'>[] = [
  {
    kind: 'positive',
    category: 'Praca na rzecz szkoły',
    text: 'Duże zaangażowanie w przygotowanie kiermaszu charytatywnego. Dziękuję za pomoc po lekcjach!',
  },
  {
    kind: 'negative',
    category: 'Zachowanie na lekcji',
    text: 'Rozmawia w czasie lekcji i nie reaguje na upomnienia.',
  },
  {
    kind: 'positive',
    category: 'Konkursy i zawody',
    text: 'Pochwała za zajęcie II miejsca w szkolnym konkursie recytatorskim.',
  },
  {
    kind: 'neutral',
    category: 'Informacja',
    text: 'Proszę o uzupełnienie notatek z okresu nieobecności do końca przyszłego tygodnia.',
  },
  {
    kind: 'positive',
    category: 'Kultura osobista',
    text: 'Z własnej inicjatywy pomaga w nauce koledze, który wrócił po dłuższej chorobie.',
  },
];

const ANNOUNCEMENTS = [
  {
    ageDays: 1,
    title: 'Zbiórka karmy dla schroniska',
    text: 'Samorząd Uczniowski zbiera karmę, koce i ręczniki dla podopiecznych schroniska.\nDary można zostawiać w pudle przy portierni. Dziękujemy za każdą pomoc!',
    author: STAFF.wojcik,
  },
  {
    ageDays: 6,
    title: 'Nowe godziny pracy biblioteki',
    text: 'Biblioteka jest czynna od poniedziałku do czwartku w godz. 8:00–15:00, a w piątki do 13:00. Prosimy o zwrot przetrzymanych lektur.',
    author: STAFF.mazur,
  },
  {
    ageDays: 16,
    title: 'Remont wejścia głównego',
    text: 'Szanowni Państwo,\nw związku z remontem schodów uczniowie wchodzą do szkoły od strony boiska. Prosimy o niezastawianie bramy pożarowej.',
    author: STAFF.headteacher,
  },
];

export function createNotes(heldLessons: DemoLesson[], context: GenerationContext): DemoNote[] {
  return NOTES.flatMap((note, index) => {
    const lesson = heldLessons.at(-(index * 110 + context.random.getInteger(5, 30)));
    if (!lesson) return [];
    return { ...note, id: context.createId(), date: lesson.date, teacher: lesson.subject.teacher };
  });
}

export function createAnnouncements({ today, createId }: GenerationContext): DemoAnnouncement[] {
  return ANNOUNCEMENTS.map(({ ageDays, ...announcement }) => ({
    ...announcement,
    id: createId(),
    startDate: addDaysToDate(today, -ageDays),
    endDate: addDaysToDate(today, 30 - ageDays),
  }));
}
