import { createStubContext } from '../../../../test/journals/librusStubs';
import { loadHomework } from './homework';

const HomeWorkAssignments = {
  HomeWorkAssignments: [{ Id: 1, Topic: 'Ułamki', DueDate: '2026-11-20', Teacher: { Id: 201 } }],
};

it("gives homework without a course the teacher's only subject", async () => {
  const { records } = await loadHomework(createStubContext({ HomeWorkAssignments }));
  expect(records[0].subject).toBe('Matematyka');
});

it('names no subject when the teacher has two', async () => {
  const Lessons = [101, 102].map((Id) => ({ Id, Subject: { Id }, Teacher: { Id: 201 } }));
  const { records } = await loadHomework(
    createStubContext({ HomeWorkAssignments, Lessons: { Lessons } }),
  );
  expect(records[0].subject).toBeNull();
});
