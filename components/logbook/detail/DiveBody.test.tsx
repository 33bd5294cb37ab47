import {render, screen} from '@testing-library/react-native';
import {aDive} from '../../../testing/dives';
import {i18next} from '../../../translation';
import {createFormatters} from '../../generic/formatters';
import {FormatContext} from '../../generic/useFormat';
import {DiveBody} from './DiveBody';

jest.mock('@shopify/react-native-skia', () => ({}));

const dive = aDive({
  waterTempC: 0,
  avgDepthM: 10,
  tanks: [{volumeL: 12, o2Pct: 18, hePct: 45, startBar: 200, endBar: 50}],
});

test('zero is shown, the unknown is left out, and the time is the wall clock', () => {
  render(<DiveBody dive={dive} />);
  for (const text of [
    '0 °C',
    'Trimix 18/45 · 12 L',
    '20 L/min',
    /^9:30\sAM – 10:15\sAM$/,
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  expect(screen.queryByText('Current')).toBeNull();
});

test('imperial units change only what is shown', () => {
  render(
    <FormatContext value={createFormatters('en-US', 'imperial', i18next.t)}>
      <DiveBody dive={dive} />
    </FormatContext>,
  );
  for (const text of ['59.1 ft', '32 °F', '2,901 psi → 725 psi']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});
