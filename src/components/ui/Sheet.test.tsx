import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { act, render, screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler, Platform } from 'react-native';

import { Button, Sheet, TextField } from '.';
import { pressButton } from '../../../test/userActions';

function NameField() {
  const [name, setName] = useState('');
  return <TextField label="Name" value={name} onChange={setName} />;
}

function SheetExample() {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <BottomSheetModalProvider>
      <Button label="Open" onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title="Rename">
        <NameField />
        <Button label="Done" onPress={() => setIsOpen(false)} />
      </Sheet>
    </BottomSheetModalProvider>
  );
}

afterEach(() => jest.restoreAllMocks());

test('renders no children while closed', async () => {
  await render(<SheetExample />);

  expect(screen.queryByRole('heading', { name: 'Rename' })).not.toBeOnTheScreen();
});

test('renders its children when opened', async () => {
  await render(<SheetExample />);

  await pressButton('Open');

  expect(await screen.findByRole('heading', { name: 'Rename' })).toBeOnTheScreen();
});

test('unmounts its children when closed', async () => {
  await render(<SheetExample />);
  await pressButton('Open');

  await pressButton('Done');

  expect(screen.queryByRole('heading', { name: 'Rename' })).not.toBeOnTheScreen();
});

test('resets the state of its children when reopened', async () => {
  await render(<SheetExample />);
  await pressButton('Open');
  await userEvent.type(await screen.findByLabelText('Name'), 'Commuter');
  await pressButton('Done');

  await pressButton('Open');

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('');
});

test('closes on the Android back button and consumes the event', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await render(<SheetExample />);
  await pressButton('Open');
  await screen.findByRole('heading', { name: 'Rename' });
  const [, handleBackPress] = addEventListener.mock.lastCall;

  const isConsumed = await act(() => handleBackPress());

  expect(isConsumed).toBe(true);
  expect(screen.queryByRole('heading', { name: 'Rename' })).not.toBeOnTheScreen();
});
