import { addDays } from '@fairlead/domain/common/calendar';
import { act, fireEvent, screen } from '@testing-library/react-native';
import moment from 'moment';
import { Linking } from 'react-native';
import { confirmPickerDate } from '../../test/support/datePicker';
import { renderApp } from '../../test/support/renderApp';
import { fillField, renderQuotation } from '../../test/support/renderQuotation';
import { getDeviceToday } from '../utils/dateFormat';

const DRAFT_TITLE = /^Valencia to Toronto/;
const HANDED_OFF_AT = '2026-01-02T10:00:00Z';

async function openLink(url) {
  const [, handleUrl] = Linking.addEventListener.mock.lastCall;
  await act(async () => handleUrl({ url }));
}

async function getHandOffParameters() {
  return new URL((await screen.findByTestId('WebView')).props.source.uri).searchParams;
}

describe('submitting', () => {
  test('the sign button makes a temperature typed on the decimal keypad negative', async () => {
    const { pressButton, selectContainerType } = await renderQuotation();
    fillField('Commodity', 'Cherries');
    await selectContainerType("20' reefer");
    fillField('Temperature', '0,5');

    await pressButton('Plus or minus');
    await pressButton('Get binding quote');

    expect((await getHandOffParameters()).get('temperatureC')).toBe('-0.5');
  });

  test('a standard type hides the temperature and does not send it', async () => {
    const { pressButton, selectContainerType } = await renderQuotation();
    fillField('Commodity', 'Tiles');
    await selectContainerType("20' reefer");
    fillField('Temperature', '5');

    await selectContainerType("40' HC");
    expect(screen.queryByLabelText('Temperature')).toBeNull();
    await pressButton('Get binding quote');

    expect((await getHandOffParameters()).has('temperatureC')).toBe(false);
  });

  test('a double tap makes one draft', async () => {
    const { getDrafts } = await renderQuotation();
    fillField('Commodity', 'Tiles');
    const button = screen.getByLabelText('Get binding quote');

    fireEvent.press(button);
    fireEvent.press(button);
    await screen.findByTestId('WebView');

    expect(getDrafts()).toHaveLength(1);
  });

  test('offline, each different request is saved as its own draft', async () => {
    const { services, getDrafts, pressButton } = await renderQuotation();
    services.network.isOnline.mockResolvedValue(false);
    fillField('Commodity', 'Tiles');

    await pressButton('Get binding quote');
    await pressButton('One container more');
    await pressButton('Get binding quote');

    expect(await screen.findByText(/You are offline\./)).toBeOnTheScreen();
    expect(getDrafts().map(({ quantity }) => quantity)).toEqual([2, 1]);
    expect(screen.queryByTestId('WebView')).toBeNull();
  });

  test('without a portal address, the draft is saved and the app says why', async () => {
    const { pressButton } = await renderQuotation({ config: { portalUrl: undefined } });
    fillField('Commodity', 'Tiles');

    await pressButton('Get binding quote');

    expect(await screen.findByText(/has not connected its portal/)).toBeOnTheScreen();
    expect(screen.getByText('Not opened in portal yet')).toBeOnTheScreen();
  });

  test('a date that the picker returns outside its limits is refused', async () => {
    const { pressButton } = await renderQuotation();

    await pressButton(/^Cargo ready: /);
    await confirmPickerDate(moment().add(91, 'days').toDate());

    expect(await screen.findByText('Choose a date within 90 days.')).toBeOnTheScreen();
  });
});

describe('drafts', () => {
  test('a draft survives a restart', async () => {
    const { services, store, addDraft } = await renderQuotation();
    addDraft();
    await store.saveChanges();
    screen.unmount();

    await renderApp('/quotation', services);

    expect(await screen.findByText(DRAFT_TITLE)).toBeOnTheScreen();
  });

  test('a reopened draft is validated again', async () => {
    const { addDraft, pressButton } = await renderQuotation({ query: '' });
    addDraft({ readyDate: addDays(getDeviceToday(), -1) });

    await pressButton(DRAFT_TITLE);

    expect(await screen.findByText('Choose today or a later date.')).toBeOnTheScreen();
  });

  test('an edit updates the draft and removes its hand-off time', async () => {
    const { addDraft, getDrafts, pressButton } = await renderQuotation({ query: '' });
    addDraft({ handedOffAt: HANDED_OFF_AT });

    await pressButton(DRAFT_TITLE);
    fillField('Commodity', 'Lemons');
    await pressButton('Save changes');

    expect(getDrafts()).toMatchObject([{ id: 'draft-1', commodity: 'Lemons', temperatureC: 5 }]);
    expect(getDrafts()[0].handedOffAt).toBeUndefined();
  });

  test('editing a duplicate leaves the original unchanged', async () => {
    const { addDraft, getDrafts, pressButton } = await renderQuotation({ query: '' });
    addDraft({ handedOffAt: HANDED_OFF_AT });

    await pressButton('Duplicate Valencia to Toronto');
    fillField('Quantity', '7');
    await pressButton('Save changes');

    expect(getDrafts()).toMatchObject([
      { quantity: 7 },
      { quantity: 2, handedOffAt: HANDED_OFF_AT },
    ]);
  });

  test('a draft is deleted after confirmation', async () => {
    const { addDraft, getDrafts, pressButton } = await renderQuotation({ query: '' });
    addDraft();

    await pressButton('Delete Valencia to Toronto');
    await pressButton('Delete');

    expect(getDrafts()).toEqual([]);
  });

  test.each([
    ['Cancel', 'Tiles'],
    ['Replace', 'Clementines'],
  ])('reopening over unsaved input asks first: %s gives %s', async (answer, expected) => {
    const { addDraft, pressButton } = await renderQuotation({ query: '' });
    addDraft();
    fillField('Commodity', 'Tiles');

    await pressButton(DRAFT_TITLE);
    await pressButton(answer);

    expect(screen.getByLabelText('Commodity')).toHaveDisplayValue(expected);
  });
});

describe('prefill', () => {
  test('keeps the typed cargo details', async () => {
    await renderQuotation();
    fillField('Commodity', 'Tiles');

    await openLink('fairlead://quotation?from=CATOR&to=ESVLC');

    expect(await screen.findByLabelText(/^Origin: Toronto/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Commodity')).toHaveDisplayValue('Tiles');
  });

  test('asks before it replaces a route that the user chose', async () => {
    const { pressButton } = await renderQuotation();
    await pressButton('Swap origin and destination');

    await openLink('fairlead://quotation?from=ESVLC&to=CATOR');
    await pressButton('Cancel');

    expect(screen.getByLabelText(/^Origin: Toronto/)).toBeOnTheScreen();
  });

  test('empties the field of an unknown location code', async () => {
    await renderQuotation();

    await openLink('fairlead://quotation?from=ESVLC&to=XXXXX&readyDate=soon');

    expect(await screen.findByText('Destination required.')).toBeOnTheScreen();
  });
});
