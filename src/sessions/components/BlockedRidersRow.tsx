import { type ReactElement, useState } from 'react';
import { unblockRider } from '@/sessions/hooks/useBlockedRiders';
import { Button } from '@/ui/Button';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';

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
        <Sheet
          title="Blocked riders"
          subtitle={<Text color="labelSecondary">Their sessions are hidden on this device.</Text>}
          onClose={() => setIsOpen(false)}
        >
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
        </Sheet>
      )}
    </>
  );
}
