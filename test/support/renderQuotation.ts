import { act, fireEvent, screen } from '@testing-library/react-native';
import { selectDrafts, setDraft } from '../../src/features/quotation/quotationSlice';
import { getDeviceToday } from '../../src/utils/dateFormat';
import { createFakeServices } from './fakeServices';
import { QUOTE_REQUEST, TORONTO, VALENCIA } from './quoteFixtures';
import { renderApp } from './renderApp';

export const PORTAL_URL = 'https://portal.example.com/quote';
const SIGN_IN_ORIGIN = 'https://login.example.com';

/** Opens Quotation, by default with the route from Valencia to Toronto filled in. */
export async function renderQuotation({ query = 'from=ESVLC&to=CATOR', config = {} } = {}) {
  const services = createFakeServices({ '/locations': () => [VALENCIA, TORONTO] });
  const portalConfig = { portalUrl: PORTAL_URL, portalSignInOrigins: [SIGN_IN_ORIGIN] };
  Object.assign(services.config, portalConfig, config);
  const { store, user } = await renderApp(`/quotation?${query}`, services);
  await screen.findByLabelText(query ? /^Origin: Valencia/ : /^Origin: /);

  return {
    services,
    store,
    getDrafts: () => selectDrafts(store.getState()),
    pressButton: (name) => user.press(screen.getByRole('button', { name })),
    selectContainerType: (name) => user.press(screen.getByRole('radio', { name })),
    addDraft: (overrides = {}) => {
      const draft = { id: 'draft-1', createdAt: '2026-01-01T00:00:00Z', ...QUOTE_REQUEST };
      act(
        () =>
          void store.dispatch(setDraft({ ...draft, readyDate: getDeviceToday(), ...overrides })),
      );
    },
  };
}

export function fillField(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}
