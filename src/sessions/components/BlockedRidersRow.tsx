import { type ReactElement, useState } from 'react';
import { unblockRider } from '@/sessions/hooks/useBlockedRiders';
import { Button } from '@/ui/Button';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { Section } from '@/ui/Section';
import { Sheet } from '@/ui/Sheet';

/** Opens the list of blocked riders, each of whom can be unblocked. */
export function BlockedRidersRow({ handles }: { handles: string[] }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListGroup>
        <ListRow
          icon="block"
          title="Blocked riders"
          value={String(handles.length)}
          onPress={() => setIsOpen(true)}
        />
      </ListGroup>
      {isOpen && (
        <Sheet title="Blocked riders" onClose={() => setIsOpen(false)}>
          <Section footer="Their sessions are hidden on this device.">
            <ListGroup>
              {handles.map((handle) => (
                <ListRow
                  key={handle}
                  title={handle}
                  trailing={
                    <Button isCompact variant="plain" label="Unblock" onPress={() => unblockRider(handle)} />
                  }
                />
              ))}
            </ListGroup>
          </Section>
        </Sheet>
      )}
    </>
  );
}
