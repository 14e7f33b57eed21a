import { fireEvent, render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { StatTile } from './StatTile';

const TOTAL_DISTANCE = { value: '12,345.6', unit: 'km', spokenUnit: 'kilometres' };

async function getValueFontSize(tileWidth: number) {
  await fireEvent(screen.getByLabelText(/^Total/), 'layout', {
    nativeEvent: { layout: { width: tileWidth } },
  });
  return StyleSheet.flatten(screen.getByText('12,345.6').props.style).fontSize;
}

test('reads label, value, unit and status as one phrase', async () => {
  await render(
    <StatTile icon="map" label="Total" measurement={TOTAL_DISTANCE} spokenStatus="stale" />,
  );

  expect(screen.getByLabelText('Total, 12,345.6 kilometres, stale')).toBeOnTheScreen();
});

test('shows a placeholder without a measurement', async () => {
  await render(<StatTile icon="map" label="Total" measurement={null} />);

  expect(screen.getByLabelText('Total, no value yet')).toHaveTextContent(/–/);
});

test('shrinks a long value in a narrow tile', async () => {
  await render(<StatTile icon="map" label="Total" measurement={TOTAL_DISTANCE} />);

  expect(await getValueFontSize(90)).toBeLessThan(await getValueFontSize(300));
});
