import { atDesk } from './desk';
import { startVenue } from './venue';

/** A venue with a manager at its desk, and one member. */
export async function startDesk() {
  const venue = await startVenue();
  const newManager = async (name: string) => atDesk(await venue.member({ role: 'manager', name }));
  const desk = await newManager('First Manager');
  const member = await venue.member({ name: 'Plain Member' });

  /** What account deletion leaves of the member's row. */
  const markDeleted = ({ id }: { id: string }) =>
    venue.ctx.db.write((tx) =>
      tx.updateTable('members').set({ deletedAt: 1 }).where('id', '=', id).execute(),
    );
  return { venue, desk, member, newManager, markDeleted };
}

export const statusesOf = (answers: { status: number }[]) =>
  answers.map(({ status }) => status).sort();
