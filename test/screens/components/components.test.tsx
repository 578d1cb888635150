import { setTimeout as wait } from 'node:timers/promises';
import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { Modal, Platform, StyleSheet } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { z } from 'zod';
import {
  ActionSheet,
  Amount,
  Button,
  SelectInput,
  Sheet,
  TextField,
  UiProvider,
  useToast,
} from '../../../src/components';
import { amountSchema, typedAmount } from '../../../src/domain/money/schemas';
import { useSchemaForm } from '../../../src/hooks/useSchemaForm';
import { createI18n } from '../../../src/i18n/createI18n';

const INSETS = { top: 47, right: 0, bottom: 34, left: 0 };
const RATES = [21, 11, 0].map(value => ({ value, label: `${value}%` }));

function show(element) {
  render(
    <I18nextProvider i18n={createI18n('en')}>
      <SafeAreaInsetsContext value={INSETS}>
        <UiProvider>{element}</UiProvider>
      </SafeAreaInsetsContext>
    </I18nextProvider>,
  );
}

const press = name => userEvent.press(screen.getByRole('button', { name }));

function FailingSheet({ dirty, retry }) {
  const toast = useToast();
  const [visible, setVisible] = useState(false);
  return (
    <>
      <Button label="Open" onPress={() => setVisible(true)} />
      <Sheet visible={visible} title="Receipt" dirty={dirty} onClose={() => setVisible(false)}>
        <Button label="Save" onPress={() => toast.failure({ code: 'common.busy' }, retry)} />
      </Sheet>
    </>
  );
}

function AmountForm() {
  const form = useSchemaForm(z.object({ amount: typedAmount(amountSchema) }), { amount: '' });
  return (
    <>
      <TextField control={form.control} name="amount" label="Amount" kind="decimal" />
      <Button label="Save" onPress={form.handleSubmit(jest.fn())} />
    </>
  );
}

afterEach(() => jest.restoreAllMocks());

test('a failure shown over a sheet can still be retried after the sheet closes', async () => {
  const retry = jest.fn();
  show(<FailingSheet retry={retry} />);
  await press('Open');
  await press('Save');
  await press('Close');

  await press('Retry');

  expect(retry).toHaveBeenCalledTimes(1);
});

test.each([
  ['Keep editing', 1],
  ['Discard changes', 0],
])('closing a sheet with unsaved edits and answering "%s" leaves %d open', async (answer, open) => {
  show(<FailingSheet dirty />);
  await press('Open');
  await press('Close');

  await press(answer);

  expect(screen.queryAllByText('Receipt')).toHaveLength(open);
});

test('a busy button ignores a press', async () => {
  const onPress = jest.fn();
  show(<Button busy label="Issue" onPress={onPress} />);

  await press('Issue');

  expect(onPress).not.toHaveBeenCalled();
});

test('a refused field says why and keeps what was typed', async () => {
  show(<AmountForm />);
  await userEvent.type(screen.getByLabelText('Amount'), '1.250');

  await press('Save');

  expect(await screen.findByText(/1250 or 1,25/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('1.250');
});

test("on iOS a menu's action waits until the menu has left the screen", async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  const onPress = jest.fn();
  show(
    <ActionSheet
      visible
      title="Add"
      actions={[{ label: 'Camera', onPress }]}
      onClose={jest.fn()}
    />,
  );

  await press('Camera');
  expect(onPress).not.toHaveBeenCalled();

  fireEvent(screen.UNSAFE_getByType(Modal), 'dismiss');
  expect(onPress).toHaveBeenCalledTimes(1);
});

test.each([
  ['asks again when it was refused', () => {}, true],
  ['is left alone once it has shown', modal => fireEvent(modal, 'show'), false],
])('on iOS a sheet %s', async (_, answer, isAskedAgain) => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  show(<Sheet visible title="Receipt" onClose={jest.fn()} />);
  const first = screen.UNSAFE_getByType(Modal);

  answer(first);
  await act(() => wait(1500));

  expect(screen.UNSAFE_getByType(Modal) !== first).toBe(isAskedAgain);
});

test('an amount that shrinks to fit has no line height, which iOS could never fit', () => {
  show(<Amount value={238_00} />);

  const { style } = screen.getByText('238,00 lei').props;

  expect(StyleSheet.flatten(style).lineHeight).toBeUndefined();
});

test("a select gives back the option's own value, even zero", () => {
  const onChange = jest.fn();
  show(<SelectInput label="VAT" options={RATES} value={21} onChange={onChange} />);

  fireEvent(screen.getByLabelText('VAT'), 'valueChange', '0', 2);

  expect(onChange.mock.calls).toEqual([[0]]);
});
