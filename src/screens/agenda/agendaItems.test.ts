import { createAgendaEvent } from '../../../test/support/records';
import { createAgendaItems } from './agendaItems';

const createEvents = (count: number) =>
  Array.from({ length: count }, (_, index) => createAgendaEvent({ id: String(index) }));

const NO_SECTIONS = { overdueEvents: [], upcomingDays: [], earlierDays: [] };

it('collapses a long overdue section, so that today stays in view', () => {
  const items = createAgendaItems({ ...NO_SECTIONS, overdueEvents: createEvents(40) }, []);

  expect(items).toMatchObject([
    { kind: 'overdueHeader' },
    { kind: 'event', isFirst: true },
    { kind: 'event', isLast: true },
    { kind: 'expander', eventCount: 38 },
  ]);
});

it('lists every overdue event once expanded', () => {
  const items = createAgendaItems({ ...NO_SECTIONS, overdueEvents: createEvents(40) }, ['overdue']);

  expect(items.filter(({ kind }) => kind === 'event')).toHaveLength(40);
});

it('says that nothing is planned when only earlier events exist', () => {
  const earlierDays = [{ date: '2027-01-05', events: createEvents(2) }];

  expect(createAgendaItems({ ...NO_SECTIONS, earlierDays }, [])).toMatchObject([
    { kind: 'nothingPlanned' },
    { kind: 'expander', section: 'earlier', eventCount: 2 },
  ]);
});
