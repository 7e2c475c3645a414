import { act, fireEvent, screen } from '@testing-library/react-native';
import { router, Stack } from 'expo-router';
import { useState } from 'react';
import { SecondTapGuard } from '@/shell/SecondTapGuard';
import { SpotNameSheet } from '@/spots/components/SpotNameSheet';
import { Button } from '@/ui/Button';
import { DOUBLE_TAP_INTERVAL_MS } from '@/ui/second-tap';
import { advanceTime } from '../support/chart';
import { renderScreens } from '../support/render';

function RootLayout() {
  return (
    <>
      <Stack />
      <SecondTapGuard />
    </>
  );
}

function HomeScreen() {
  const [isDismissed, setIsDismissed] = useState(false);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);
  return (
    <>
      <Button label="Navigate" onPress={() => router.push('/details')} />
      <Button label="Open sheet" onPress={() => setIsSheetOpen(true)} />
      <Button label="Increment" onPress={jest.fn()} />
      {!isDismissed && <Button label="Dismiss" onPress={() => setIsDismissed(true)} />}
      {isSheetOpen && (
        <SpotNameSheet title="Name" initialName="Alki" onSubmit={closeSheet} onClose={closeSheet} />
      )}
    </>
  );
}

async function pressButton(name: string) {
  await act(async () => fireEvent.press(screen.getByRole('button', { name })));
  await advanceTime();
}

function countShields() {
  return screen.queryAllByTestId('tap-shield', { includeHiddenElements: true }).length;
}

beforeEach(async () => {
  renderScreens({ _layout: RootLayout, index: HomeScreen, details: () => null });
  await advanceTime(DOUBLE_TAP_INTERVAL_MS);
  await advanceTime(DOUBLE_TAP_INTERVAL_MS);
});

it.each([
  ['changes the screen', 'Navigate'],
  ['removes its control', 'Dismiss'],
  ['opens a sheet', 'Open sheet'],
])('blocks touches after a press that %s', async (_effect, name) => {
  await pressButton(name);
  expect(countShields()).toBe(1);
});

it('blocks touches after Save closes the name sheet', async () => {
  await pressButton('Open sheet');
  await advanceTime(DOUBLE_TAP_INTERVAL_MS);
  await pressButton('Save');
  expect(countShields()).toBe(1);
});

it('accepts touches again after the double-tap interval', async () => {
  await pressButton('Navigate');
  await advanceTime(DOUBLE_TAP_INTERVAL_MS);
  expect(countShields()).toBe(0);
});

it('accepts repeated presses of a control that stays', async () => {
  await pressButton('Increment');
  expect(countShields()).toBe(0);
});

it('accepts touches after a navigation that no press caused', async () => {
  await act(async () => router.push('/details'));
  expect(countShields()).toBe(0);
});
