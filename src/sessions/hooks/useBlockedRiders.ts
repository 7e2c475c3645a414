import { useSnapshot } from 'valtio';
import { array, type InferType, object, string } from 'yup';
import { useAccount } from '@/account/hooks/useAccount';
import { getUserId } from '@/api/auth-state';
import { createPersistedStore } from '@/storage/persisted-store';

/** A block with no `ownerId` was made while signed out, and applies to every user of the device. */
const blockSchema = object({ handle: string().required(), ownerId: string().nullable().defined() });
type Block = InferType<typeof blockSchema>;

const blocksState = createPersistedStore<{ blocks: Block[] }>({
  key: 'blocked-riders',
  version: 1,
  schema: object({ blocks: array(blockSchema).required() }),
  initialState: { blocks: [] },
});

function isAppliedTo(userId: string | null, { ownerId }: Block): boolean {
  return ownerId === null || ownerId === userId;
}

/** Returns the handles of the riders whose public sessions are hidden from the current user. */
export function useBlockedRiders(): string[] {
  const userId = useAccount()?.id ?? null;
  const blocks = useSnapshot(blocksState).blocks.filter((block) => isAppliedTo(userId, block));
  return [...new Set(blocks.map(({ handle }) => handle))];
}

export function blockRider(handle: string): void {
  blocksState.blocks.push({ handle, ownerId: getUserId() });
}

export function unblockRider(handle: string): void {
  blocksState.blocks = blocksState.blocks.filter(
    (block) => block.handle !== handle || !isAppliedTo(getUserId(), block),
  );
}

export function removeUserBlocks(userId: string): void {
  blocksState.blocks = blocksState.blocks.filter(({ ownerId }) => ownerId !== userId);
}
