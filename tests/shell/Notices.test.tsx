import { act, fireEvent, screen } from '@testing-library/react-native';
import { Notices } from '@/shell/Notices';
import { flushWrites, writeEntry } from '@/storage/storage-writer';
import { renderScreens } from '../support/render';
import { fillStorage } from '../support/storage';

const NOTICE_PATTERN = /^Storage is full/;

describe('a dismissed notice of full storage', () => {
  let restoreStorage: () => void;

  beforeEach(async () => {
    renderScreens({ index: Notices });
    restoreStorage = fillStorage();
    writeEntry('entry', 'first');
    await act(flushWrites);
    const dismissButton = await screen.findByRole('button', { name: 'OK' });
    await act(async () => fireEvent.press(dismissButton));
  });

  afterEach(async () => {
    restoreStorage();
    await act(flushWrites);
  });

  it('stays hidden while the write is retried', async () => {
    await act(flushWrites);
    expect(screen.queryByText(NOTICE_PATTERN)).toBeNull();
  });

  it('returns when another change fails', async () => {
    await act(async () => writeEntry('entry', 'second'));
    expect(screen.getByText(NOTICE_PATTERN)).toBeOnTheScreen();
  });
});
