import type { ReactElement } from 'react';
import type { SessionNote } from '@/sessions/session-notes';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';

export function SessionNotes({ notes }: { notes: SessionNote[] }): ReactElement | null {
  if (notes.length === 0) return null;
  return (
    <ListGroup>
      {notes.map((note) => (
        <ListRow key={note.icon} {...note} />
      ))}
    </ListGroup>
  );
}
