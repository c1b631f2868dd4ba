import { fireEvent, screen } from '@testing-library/react-native';
import dayjs from 'dayjs';
import { waitUntil } from '../../../dev/waitUntil.js';
import { isIos } from '../doubles/nativeModule.js';
import { dialogs } from '../doubles/systemDialogs.js';
import {
  getPage,
  renderAdapter,
  selectDriver,
} from '../support/adapterContract.js';

const chooseDay = selectDriver({
  native(label, day) {
    const field = screen.getByLabelText(label, { exact: false });
    const timestamp = dayjs(day).valueOf();
    dialogs.pickedTime = timestamp;
    fireEvent(field, isIos ? 'change' : 'press', {
      nativeEvent: { timestamp },
    });
  },
  browser: (label, day) => getPage().getByLabel(label).fill(day),
});

test('has its label, and reports the chosen day without a time zone', async () => {
  const onChange = jest.fn();
  const label = 'Valid until';
  await renderAdapter('DatePicker', { label, value: '2027-01-31', onChange });
  await chooseDay(label, '2027-03-01');
  expect(await waitUntil(() => onChange.mock.lastCall)).toEqual(['2027-03-01']);
});
