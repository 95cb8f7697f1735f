import { useNavigation, type NavigationProp } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { QuotationPage } from '../features/quotation/QuotationPage';
import { Screen } from './navigation/Screen';
import type { ScreenParams, ScreenProps } from './navigation/screenParams';

export default function QuotationScreen({ route }: ScreenProps<'Quotation'>): ReactElement {
  const navigation = useNavigation<NavigationProp<ScreenParams, 'Quotation'>>();
  return (
    <Screen title="Quotation">
      <QuotationPage
        prefillParams={route.params}
        onPrefillLoaded={() => navigation.replaceParams({})}
      />
    </Screen>
  );
}
